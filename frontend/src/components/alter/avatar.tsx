import { memo } from 'react';
import { DEFAULT_ALTER_COLOR } from '@/domain/color';
import { useAlter } from '@/stores/alters';
import { AvatarFace } from './avatar-face';

/** An alter's image, emoji or initial, in their own colour and shape. */
export const Avatar = memo(function Avatar({
  alterId,
  size = 40,
}: {
  alterId: string;
  size?: number;
}) {
  const found = useAlter(alterId);
  const alter = found?.deletedAt === null ? found : undefined;
  return (
    <AvatarFace
      name={alter?.name ?? ''}
      color={alter?.color ?? DEFAULT_ALTER_COLOR}
      assetId={alter?.avatarAssetId}
      badge={alter?.badge}
      size={size}
    />
  );
});
