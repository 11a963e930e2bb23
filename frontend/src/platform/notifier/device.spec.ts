import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { HOUR, now } from '@/domain/clock';
import { deviceNotifier } from './device.native';

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  AndroidNotificationVisibility: {},
  SchedulableTriggerInputTypes: { DATE: 'date' },
  getPermissionsAsync: jest.fn(async () => ({ granted: true })),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
}));

const notice = (at: number) => ({ id: 'a', title: 'Title', body: 'Body', at });
const lastTrigger = () =>
  Notifications.scheduleNotificationAsync.mock.lastCall[0].trigger;

beforeEach(jest.clearAllMocks);

it.each([
  ['ios', null],
  ['android', { channelId: 'reminders' }],
])('never gives %s a date in the past', async (system, atOnce) => {
  Platform.OS = system;
  await deviceNotifier.schedule(notice(now()));
  expect(lastTrigger()).toEqual(atOnce);
  const later = now() + HOUR;
  await deviceNotifier.schedule(notice(later));
  expect(lastTrigger()).toMatchObject({ type: 'date', date: later });
});

it('schedules nothing without permission', async () => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce({
    granted: false,
    canAskAgain: false,
    status: 'denied',
  });
  expect(await deviceNotifier.schedule(notice(now()))).toBe('denied');
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

it('acts once on a tap made while the app was locked', () => {
  const opens = { screen: 'FrontPanel' };
  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: { content: { data: { opens } } } },
  });
  const listener = jest.fn();
  deviceNotifier.onOpen(listener);
  expect(listener.mock.calls).toEqual([[opens]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
