import { View } from 'react-native';

export type Segment = { value: number; color: string };

/** Segments side by side, out of `whole`. Their figures are always given in text as well. */
export function Bar({
  segments,
  whole,
  height = 8,
}: {
  segments: Segment[];
  whole: number;
  height?: number;
}) {
  const rest = segments.reduce((left, { value }) => left - value, whole);
  return (
    <View aria-hidden style={{ height, flexDirection: 'row', gap: 2 }}>
      {segments.map(
        ({ value, color }, at) =>
          value > 0 && (
            <View
              key={at}
              style={{
                flex: (100 * value) / whole,
                minWidth: 4,
                borderRadius: Math.min(6, height / 2),
                backgroundColor: color,
              }}
            />
          ),
      )}
      {rest > 0 && <View style={{ flex: (100 * rest) / whole }} />}
    </View>
  );
}
