import { useRef, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';

type Props = {
  /** Everything that the chart says, for screen readers. */
  label: string;
  /** The point under the finger, from 0 up to 1 each way. */
  onPoint: (across: number, down: number) => void;
  children: ReactNode;
};

const shareOf = (part: number, whole: number) =>
  Math.min(0.9999, Math.max(0, part / whole));

/** Makes a whole chart one target, since its columns are narrower than a thumb. */
export function Scrubber({ label, onPoint, children }: Props) {
  const size = useRef({ width: 1, height: 1 });
  const point = ({ nativeEvent }: GestureResponderEvent) =>
    onPoint(
      shareOf(nativeEvent.locationX, size.current.width),
      shareOf(nativeEvent.locationY, size.current.height),
    );
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="flex-1 web:select-none"
      onLayout={({ nativeEvent }) => (size.current = nativeEvent.layout)}
      onStartShouldSetResponder={() => true}
      onResponderMove={point}
      onResponderRelease={point}
    >
      <View pointerEvents="none" style={{ flex: 1 }}>
        {children}
      </View>
    </View>
  );
}
