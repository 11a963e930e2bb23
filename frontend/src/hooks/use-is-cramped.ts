import { useEffect, useState } from 'react';
import { Dimensions, Keyboard } from 'react-native';

const ROOMY_HEIGHT = 420;

/** True while the keyboard leaves so little of the screen that only the text being written should stay. */
export function useIsCramped(): boolean {
  const [isCramped, setCramped] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', ({ endCoordinates }) =>
        setCramped(
          Dimensions.get('screen').height - endCoordinates.height <
            ROOMY_HEIGHT,
        ),
      ),
      Keyboard.addListener('keyboardDidHide', () => setCramped(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return isCramped;
}
