import { mixColors } from '@/domain/color';
import type { Fronter } from '@/domain/front/spans';
import { useFronters } from '@/hooks/use-fronters';
import { useColors } from '@/styles/theme';

/** As much as any colour can add while second-level text still passes WCAG AA. */
const TINT = 0.12;

/** A card's background with a wash of a fronter's colour. */
export function useTint(fronter: Fronter | undefined): {
  backgroundColor: string;
} {
  const { surface } = useColors();
  const { lookOf } = useFronters();
  return {
    backgroundColor: fronter
      ? mixColors(surface, lookOf(fronter).color, TINT)
      : surface,
  };
}
