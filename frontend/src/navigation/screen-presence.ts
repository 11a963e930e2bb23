import { createContext } from 'react';

/** Asked at each use, so that coming into view or leaving it renders nothing again. */
export type ScreenPresence = {
  isInView(): boolean;
  /** In view, or built ahead for the screen that is. */
  needsData(): boolean;
};

/** Outside any screen, as in a toast, everything is in view. */
export const ScreenPresenceContext = createContext<ScreenPresence>({
  isInView: () => true,
  needsData: () => true,
});
