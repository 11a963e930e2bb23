import type { Look } from '@/domain/schemas/look';
import { DARK_LOOKS } from './dark';
import { LIGHT_LOOKS } from './light';

const light = Object.entries(LIGHT_LOOKS);
const dark = Object.entries(DARK_LOOKS);

/** Light and dark in turn, so that the first row of the gallery has both. */
export const LOOKS: Record<string, Look> = Object.fromEntries(
  light.flatMap((entry, index) => [entry, ...dark.slice(index, index + 1)]),
);
