import { useMemo } from 'react';
import { mixColors } from '@/domain/color';
import { companionOf } from '@/domain/look/palette';
import { paintName } from '@/domain/look/readable';
import { displayName, useAlter, type ListedAlter } from '@/stores/alters';
import { useColors } from '@/styles/theme';
import { Text, type TextProps } from '../text';
import { StyledName } from './styled-name';

function NameInOwnStyle({
  alter: { name, color, badge },
  ...text
}: TextProps & { alter: ListedAlter }) {
  const colors = useColors();
  // A given tone means a ground that only the caller knows, so it wins over the effect.
  const effect = (!text.tone && badge?.nameEffect) || 'none';
  const ink = colors[text.tone ?? 'ink'];
  const paint = useMemo(() => {
    const grounds = [
      colors.background,
      colors.raised,
      colors['accent-soft'],
      mixColors(colors.surface, color, 0.14),
    ];
    return paintName(
      effect,
      { accent: color, second: companionOf(color), ink, grounds },
      false,
    );
  }, [effect, color, ink, colors]);
  return (
    <StyledName
      bold
      numberOfLines={1}
      {...text}
      font={badge?.nameFont}
      effect={effect}
      paint={paint}
    >
      {name}
    </StyledName>
  );
}

/** An alter's name wherever it stands alone, in the font and effect of their look. */
export function AlterName({
  alterId,
  ...text
}: TextProps & { alterId: string }) {
  const alter = useAlter(alterId);
  const { nameFont = 'device', nameEffect = 'none' } = alter?.badge ?? {};
  if (
    alter?.deletedAt === null &&
    (nameFont !== 'device' || nameEffect !== 'none')
  ) {
    return <NameInOwnStyle alter={alter} {...text} />;
  }
  return (
    <Text bold numberOfLines={1} {...text}>
      {displayName(alter)}
    </Text>
  );
}
