import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

/** Whether the device asks for less motion. */
export const useReducedMotion = create<boolean>((set) => {
  const update = (isReduced: boolean) => set(isReduced, true);
  void AccessibilityInfo.isReduceMotionEnabled().then(update);
  AccessibilityInfo.addEventListener('reduceMotionChanged', update);
  return false;
});
