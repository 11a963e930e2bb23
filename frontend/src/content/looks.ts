import { baseLook, BUILT_IN_STICKER } from '@/domain/look/look';
import type { ColorRole, ShapeId } from '@/domain/look/options';
import type { Look } from '@/domain/schemas/look';
import { PALETTES } from './palettes';

type Decoration = [shape: ShapeId, color: ColorRole, x: number, y: number, size: number, degrees: number];

const look = (palette: keyof typeof PALETTES, choices: Partial<Look>, ...decorations: Decoration[]): Look => ({
  ...baseLook(PALETTES[palette]),
  ...choices,
  stickers: decorations.map(([shape, color, x, y, size, degrees], index) => ({
    id: BUILT_IN_STICKER + index,
    kind: 'shape',
    shape, color, x, y, size, degrees,
    isBehind: false,
  })),
});

export const LOOKS: Record<string, Look> = {
  Meadow: look('Meadow',
    { header: 'centred', banner: 'hills', shape: 'flower', nameFont: 'fredoka', nameEffect: 'colour', bodyFont: 'nunito', corner: 'pillow', divider: 'wave' },
    ['daisy', 'card', 0.12, 132, 30, 0], ['daisy', 'second', 0.22, 148, 20, 12], ['butterfly', 'card', 0.85, 122, 28, 18]),
  Stargazer: look('Midnight',
    { header: 'centred', banner: 'night', background: 'gradient', ring: 'sparkles', nameFont: 'cinzel', nameEffect: 'glow', bodyFont: 'lora', border: 'thin', divider: 'stars' },
    ['sparkle', 'accent', 0.14, 176, 18, 0], ['sparkle', 'text', 0.88, 190, 13, 0]),
  Bubblegum: look('Bubblegum',
    { header: 'centred', banner: 'clouds', background: 'pattern', pattern: 'hearts', shape: 'heart', nameFont: 'pacifico', nameEffect: 'gradient', bodyFont: 'quicksand', corner: 'pillow', border: 'lifted', divider: 'hearts' },
    ['heart', 'accent', 0.14, 60, 28, -16], ['star', 'second', 0.86, 136, 32, 14]),
  Terminal: look('Phosphor',
    { header: 'idCard', banner: 'none', background: 'pattern', pattern: 'lines', shape: 'square', ring: 'dashes', nameFont: 'vt323', nameEffect: 'glow', bodyFont: 'spaceMono', corner: 'square', border: 'thin', divider: 'dots' }),
  Scrapbook: look('Kraft',
    { header: 'snapshot', banner: 'bunting', background: 'pattern', pattern: 'grid', shape: 'square', ring: 'none', nameFont: 'caveat', bodyFont: 'patrickHand', corner: 'soft', border: 'dashed' },
    ['tape', 'second', 0.49, 48, 84, -7], ['heart', 'accent', 0.13, 220, 30, -14], ['star', 'second', 0.88, 176, 38, 12]),
  Synthwave: look('Neon',
    { header: 'poster', banner: 'sunset', shape: 'hexagon', ring: 'blend', nameFont: 'orbitron', nameEffect: 'gradient', bodyFont: 'spaceGrotesk', corner: 'soft', border: 'glow', divider: 'line' }),
  Tide: look('Lagoon',
    { banner: 'sea', background: 'gradient', shape: 'pebble', nameFont: 'dancingScript', nameEffect: 'colour', bodyFont: 'nunito', border: 'lifted', divider: 'wave' },
    ['drop', 'accent', 0.9, 184, 18, 0], ['drop', 'second', 0.84, 194, 12, 0]),
  Zine: look('Highlighter',
    { header: 'masthead', banner: 'checks', shape: 'burst', ring: 'shadow', nameFont: 'permanentMarker', nameEffect: 'shadow', bodyFont: 'specialElite', corner: 'square', border: 'block', divider: 'zigzag' },
    ['burst', 'card', 0.2, 56, 84, 0], ['bolt', 'second', 0.2, 56, 48, -6]),
  Library: look('Parchment',
    { header: 'idCard', banner: 'arches', shape: 'arch', ring: 'double', nameFont: 'playfair', nameEffect: 'colour', bodyFont: 'garamond', corner: 'square', border: 'double', divider: 'line' },
    ['bookmark', 'second', 0.86, 32, 40, 0]),
  Comic: look('Primary',
    { header: 'poster', banner: 'rays', background: 'pattern', shape: 'speech', ring: 'shadow', nameFont: 'bangers', nameEffect: 'outline', bodyFont: 'lexend', corner: 'soft', border: 'block' },
    ['burst', 'accent', 0.82, 66, 72, 0], ['bolt', 'card', 0.82, 66, 40, 8], ['star', 'card', 0.16, 54, 38, -14]),
  Woodland: look('Pine',
    { banner: 'pines', shape: 'leaf', nameFont: 'dmSerif', bodyFont: 'lora', corner: 'leaf', divider: 'dots' },
    ['mushroom', 'accent', 0.88, 152, 26, 6], ['mushroom', 'text', 0.81, 157, 17, -8]),
  Playroom: look('Crayon',
    { header: 'centred', banner: 'rainbow', background: 'pattern', pattern: 'confetti', shape: 'bear', nameFont: 'fredoka', nameEffect: 'outline', bodyFont: 'fredoka', corner: 'pillow', border: 'bold' },
    ['star', 'accent', 0.1, 40, 34, -12], ['star', 'card', 0.9, 44, 26, 16]),
  Nocturne: look('Garnet',
    { header: 'centred', banner: 'none', background: 'pattern', pattern: 'diamonds', shape: 'ticket', ring: 'double', nameFont: 'dmSerif', nameEffect: 'colour', bodyFont: 'garamond', corner: 'square', border: 'thin', divider: 'stars' },
    ['moon', 'text', 0.2, 80, 34, 0], ['sparkle', 'accent', 0.8, 72, 26, 0], ['sparkle', 'text', 0.86, 100, 13, 0]),
  Arcade: look('Arcade',
    { header: 'idCard', banner: 'city', background: 'pattern', pattern: 'grid', shape: 'pixel', ring: 'shadow', nameFont: 'pressStart', nameEffect: 'shadow', bodyFont: 'vt323', corner: 'square', border: 'bold', divider: 'zigzag' },
    ['ghost', 'text', 0.14, 40, 22, 0]),
  Picnic: look('Mint',
    { header: 'snapshot', banner: 'none', background: 'pattern', pattern: 'gingham', shape: 'cat', ring: 'none', nameFont: 'righteous', nameEffect: 'colour', bodyFont: 'quicksand', border: 'lifted', divider: 'dots' },
    ['flower', 'second', 0.24, 38, 52, 10], ['daisy', 'card', 0.88, 190, 40, 0], ['clover', 'accent', 0.11, 170, 26, 20]),
  Gallery: look('Graphite',
    { header: 'masthead', banner: 'none', ring: 'none', nameFont: 'bebasNeue', bodyFont: 'spaceGrotesk', corner: 'square', divider: 'line' }),
  Hearth: look('Ember',
    { header: 'poster', banner: 'peaks', background: 'gradient', shape: 'seal', ring: 'halo', nameFont: 'playfair', nameEffect: 'gradient', bodyFont: 'atkinson' }),
  'Easy read': look('Oat',
    { banner: 'clouds', shape: 'squircle', nameFont: 'openDyslexic', bodyFont: 'openDyslexic', border: 'thin' }),
};
