import { Text, View } from 'react-native';
import { DEFAULT_ALTER_COLOR, inkOn } from '@/domain/color';
import { initialOf } from '@/domain/text';
import { useAlter } from '@/stores/alters';

export function Avatar({
  alterId,
  size = 40,
}: {
  alterId: string;
  size?: number;
}) {
  const found = useAlter(alterId);
  const alter = found?.deletedAt === null ? found : undefined;
  const color = alter?.color ?? DEFAULT_ALTER_COLOR;
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: color }}
    >
      <Text
        allowFontScaling={false}
        style={{
          color: inkOn(color),
          fontSize: size * 0.44,
          fontWeight: '600',
        }}
      >
        {initialOf(alter?.name ?? '')}
      </Text>
    </View>
  );
}
