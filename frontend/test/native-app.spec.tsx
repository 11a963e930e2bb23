import { fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../App';

jest.mock('@/platform/sqlite', () => ({
  openDatabaseFile: async () =>
    require('../tools/node-driver').openNodeDriver(),
}));

it('goes from the first run to Home under the native preset', async () => {
  jest.useFakeTimers();
  await render(<App />);
  await fireEvent.press(await screen.findByText('Continue'));
  await fireEvent.press(await screen.findByText('Continue'));
  await fireEvent.press(await screen.findByText('Start empty'));
  expect(await screen.findByRole('tab', { name: 'Alters' })).toBeOnTheScreen();
});
