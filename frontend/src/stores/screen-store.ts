import { useCallback, useContext, useSyncExternalStore } from 'react';
import { createStore, type StoreApi, type UseBoundStore } from 'zustand';
import { ScreenPresenceContext } from '@/navigation/screen-presence';

/** Long enough for the screen in view to be drawn, and too short for a swipe back to show the old state. */
const CATCH_UP_MS = 120;

const behind = new Set<() => void>();
let timer: ReturnType<typeof setTimeout> | undefined;

export function catchUpHiddenScreens(): void {
  clearTimeout(timer);
  timer = undefined;
  for (const render of behind) render();
  behind.clear();
}

/** A zustand store whose change renders the screen in view at once, and hidden screens a moment later. */
export function createScreenStore<State>(
  initial: () => State,
): UseBoundStore<StoreApi<State>> {
  const store = createStore(initial);

  function useSlice(select = (state: State): unknown => state) {
    const { isInView } = useContext(ScreenPresenceContext);
    const subscribe = useCallback(
      (render: () => void) =>
        store.subscribe(() => {
          if (isInView()) return render();
          behind.add(render);
          timer ??= setTimeout(catchUpHiddenScreens, CATCH_UP_MS);
        }),
      [isInView],
    );
    return useSyncExternalStore(subscribe, () => select(store.getState()));
  }

  return Object.assign(useSlice, store) as UseBoundStore<StoreApi<State>>;
}
