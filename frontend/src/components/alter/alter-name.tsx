import { displayName, useAlter } from '@/stores/alters';
import { Text, type TextProps } from '../text';

/** An alter's name wherever it stands alone. */
export function AlterName({
  alterId,
  ...text
}: TextProps & { alterId: string }) {
  return (
    <Text bold numberOfLines={1} {...text}>
      {displayName(useAlter(alterId))}
    </Text>
  );
}
