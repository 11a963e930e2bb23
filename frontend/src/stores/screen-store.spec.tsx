import { act, renderHook } from '@testing-library/react-native';
import { ScreenPresenceContext } from '@/navigation/screen-presence';
import { catchUpHiddenScreens, createScreenStore } from './screen-store';

async function setUp() {
  jest.useFakeTimers();
  const store = createScreenStore(() => ({ name: 'Old' }));
  const open = async (isInView) => {
    const presence = { isInView: () => isInView };
    const { result } = await renderHook(() => store(({ name }) => name), {
      wrapper: ({ children }) => (
        <ScreenPresenceContext value={presence}>
          {children}
        </ScreenPresenceContext>
      ),
    });
    return result;
  };
  const [inView, hidden] = [await open(true), await open(false)];
  await act(() => store.setState({ name: 'New' }));
  return () => [inView.current, hidden.current];
}

it('renders the screen in view at once, and a hidden one a moment later', async () => {
  const shown = await setUp();
  expect(shown()).toEqual(['New', 'Old']);
  await act(() => jest.advanceTimersByTime(200));
  expect(shown()).toEqual(['New', 'New']);
});

it('catches a hidden screen up at once when asked, as a navigation does', async () => {
  const shown = await setUp();
  await act(catchUpHiddenScreens);
  expect(shown()).toEqual(['New', 'New']);
});
