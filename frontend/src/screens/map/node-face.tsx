import { View } from 'react-native';
import { Avatar } from '@/components/alter/avatar';
import { Icon } from '@/components/icon';
import type { NodeFace } from '@/db/functions/map';
import { alterNameOf } from '@/stores/alters';
import { useColors } from '@/styles/theme';

export const nodeName = ({ kind, label, alterId }: NodeFace): string =>
  label ||
  (alterId ? alterNameOf(alterId) : kind === 'image' ? 'Image' : 'Location');

/** An alter's avatar, a location's pin or an image. */
export function NodePicture({
  node,
  size = 40,
}: {
  node: NodeFace;
  size?: number;
}) {
  const colors = useColors();
  if (node.alterId) return <Avatar alterId={node.alterId} size={size} />;
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: size / 4,
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
        backgroundColor: colors['accent-soft'],
      }}
    >
      <Icon
        name={node.kind === 'image' ? 'image-outline' : 'location'}
        size={size / 2}
        tone="accent-ink"
      />
    </View>
  );
}
