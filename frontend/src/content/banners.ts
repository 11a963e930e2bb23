import { mixColors } from '@/domain/color';
import type { BannerArt, Palette } from '@/domain/look/options';
import { around, box, disc, outline, times, twinkle } from '@/domain/look/paths';

export const BANNER_BOX = { width: 400, height: 180 };

type Layer = { d: string; fill?: string; stroke?: string; width?: number; opacity?: number };

/** A sky that runs from top to bottom, and what is drawn over it. */
export type Scene = { sky: [string, string]; layers: Layer[] };

const join = (count: number, draw: (index: number) => string) => times(count, draw).join('');

/** The same scatter every time, from 0 to 1. */
const scatter = (index: number, salt: number) => Math.abs(Math.sin(index * 127.1 + salt * 311.7) * 4375.85) % 1;

const cloud = (x: number, y: number, size: number) =>
  disc(x, y, size) + disc(x - size * 1.15, y + size * 0.35, size * 0.65) + disc(x + size * 1.2, y + size * 0.3, size * 0.7) + box(x - size * 1.15, y + size * 0.3, size * 2.35, size * 0.7);

const specks = (count: number, depth: number) =>
  join(count, (i) => disc(scatter(i, 1) * 400, scatter(i, 2) * depth, i % 4 ? 0.7 : 1.3));

const swell = (y: number, shift: number) => `M${-shift} ${y}q25 -16 50 0${'t50 0'.repeat(9)}V180H${-shift}Z`;

const treeLine = (count: number, top: number, salt: number) =>
  join(count, (i) => {
    const [x, y] = [(i * 400) / (count - 1) + scatter(i, salt) * 14, top + scatter(i, salt + 1) * 26];
    return `M${x} ${y}l-11 22h5l-12 22h6l-13 26V180h50V${y + 70}l-13 -26h6l-12 -22h5Z`;
  });

const towers = (top: number, salt: number) => times(14, (i) => ({ x: i * 30 - salt * 4, y: top + Math.round(scatter(i, salt) * 6) * 8 }));

/** Banner pictures, drawn in a palette's own colours. */
export const SCENES: Record<Exclude<BannerArt, 'none'>, (palette: Palette) => Scene> = {
  wash: ({ accent, second, card }) => ({
    sky: [accent, mixColors(accent, second, 0.6)],
    layers: [
      { d: disc(350, 20, 120), fill: second, opacity: 0.45 },
      { d: disc(250, 200, 110), fill: card, opacity: 0.14 },
      { d: disc(30, -10, 90), fill: card, opacity: 0.12 },
    ],
  }),
  hills: ({ accent, second, background, card }) => ({
    sky: [mixColors(background, second, 0.6), mixColors(background, second, 0.15)],
    layers: [
      { d: disc(300, 66, 42), fill: second, opacity: 0.4 },
      { d: disc(300, 66, 28), fill: second },
      { d: cloud(80, 48, 15) + cloud(190, 32, 9), fill: card, opacity: 0.85 },
      { d: 'M0 110Q70 66 160 102T400 86V180H0Z', fill: mixColors(background, accent, 0.38) },
      { d: 'M0 138Q130 140 230 116T400 118V180H0Z', fill: mixColors(background, accent, 0.66) },
      { d: 'M0 124Q70 112 170 146T400 150V180H0Z', fill: accent },
    ],
  }),
  night: ({ accent, second, background, text }) => ({
    sky: [background, mixColors(background, second, 0.65)],
    layers: [
      { d: specks(70, 150), fill: text, opacity: 0.8 },
      { d: twinkle(58, 50, 7) + twinkle(150, 30, 5) + twinkle(362, 100, 5) + twinkle(250, 48, 4), fill: accent },
      { d: 'M318 30A24 24 0 1 0 339 62A20 20 0 0 1 318 30Z', fill: accent },
      { d: 'M0 150L46 116L84 142L130 120L200 160L280 122L320 144L360 124L400 148V180H0Z', fill: background, opacity: 0.55 },
      { d: 'M0 164Q100 146 200 166T400 160V180H0Z', fill: background },
    ],
  }),
  clouds: ({ accent, second, background, card }) => ({
    sky: [mixColors(card, second, 0.75), mixColors(background, accent, 0.3)],
    layers: [
      { d: cloud(110, 44, 14) + cloud(320, 56, 20) + cloud(220, 26, 8), fill: card, opacity: 0.85 },
      { d: join(8, (i) => disc(i * 58, 168 - scatter(i, 3) * 20, 40)), fill: card, opacity: 0.55 },
      { d: join(9, (i) => disc(i * 52 - 10, 186 - scatter(i, 5) * 16, 36)), fill: background },
    ],
  }),
  sea: ({ accent, second, background, card }) => ({
    sky: [mixColors(background, second, 0.8), background],
    layers: [
      { d: disc(300, 78, 34), fill: card, opacity: 0.9 },
      { d: 'M170 46q7 -7 12 1q5 -8 12 -1M206 34q5 -5 9 1q4 -6 9 -1', stroke: accent, width: 1.6 },
      { d: swell(96, 10), fill: mixColors(second, accent, 0.25) },
      { d: swell(118, 44), fill: mixColors(second, accent, 0.65) },
      { d: swell(140, 20), fill: accent },
      { d: swell(164, 60), fill: background },
    ],
  }),
  pines: ({ accent, second, background }) => ({
    sky: [mixColors(background, second, 0.55), mixColors(second, accent, 0.7)],
    layers: [
      { d: disc(280, 62, 26), fill: mixColors(accent, '#ffffff', 0.5) },
      { d: treeLine(17, 58, 1), fill: mixColors(background, second, 0.8) },
      { d: treeLine(13, 82, 4), fill: mixColors(background, second, 0.42) },
      { d: treeLine(10, 112, 7) + box(0, 168, 400, 12), fill: background },
    ],
  }),
  peaks: ({ accent, second, background, text }) => ({
    sky: [mixColors(background, second, 0.7), accent],
    layers: [
      { d: disc(200, 66, 44), fill: mixColors(accent, '#ffffff', 0.4), opacity: 0.25 },
      { d: disc(200, 66, 30), fill: mixColors(accent, '#fff3c4', 0.75) },
      { d: 'M128 36q5 -5 9 1q4 -6 9 -1M256 28q4 -4 7 1q3 -5 7 -1', stroke: text, width: 1.1 },
      { d: 'M0 84L50 50L96 78L134 54L190 94L226 72L250 82L290 48L350 88L400 62V180H0Z', fill: mixColors(second, accent, 0.4) },
      { d: 'M0 92L40 106L104 80L170 114L214 98L262 112L316 84L400 116V180H0Z', fill: mixColors(background, second, 0.7) },
      { d: 'M0 134L70 110L140 132L200 120L270 136L340 112L400 130V180H0Z', fill: mixColors(background, second, 0.3) },
    ],
  }),
  sunset: ({ accent, second, background, text }) => ({
    sky: [background, mixColors(background, accent, 0.8)],
    layers: [
      { d: specks(36, 70), fill: text, opacity: 0.7 },
      { d: disc(200, 70, 54), fill: accent, opacity: 0.25 },
      { d: disc(200, 70, 44), fill: mixColors(accent, '#ffd36b', 0.55) },
      { d: join(4, (i) => box(150, 66 + i * 8, 100, 1.5 + i)), fill: mixColors(background, accent, 0.5) },
      { d: 'M0 98V74L40 56L72 80L100 66L146 98H254L296 68L322 82L362 54L400 78V180H0Z', fill: background },
      { d: join(21, (i) => `M${i * 20} 98L${i * 80 - 600} 180`) + join(7, (i) => `M0 ${98 + i * i * 2 + i * 2}H400`), stroke: second, width: 0.8, opacity: 0.85 },
    ],
  }),
  city: ({ accent, second, background }) => ({
    sky: [mixColors(background, second, 0.25), second],
    layers: [
      { d: disc(310, 62, 14), fill: accent },
      { d: towers(62, 2).map(({ x, y }) => box(x, y, 31, 120)).join(''), fill: mixColors(background, second, 0.42) },
      { d: towers(88, 1).map(({ x, y }) => box(x, y, 27, 100)).join(''), fill: background },
      {
        d: towers(88, 1)
          .map(({ x, y }) => join(12, (i) => (scatter(i, x) > 0.5 ? box(x + 5 + (i % 2) * 11, y + 7 + (i >> 1) * 12, 5, 5) : '')))
          .join(''),
        fill: accent,
      },
    ],
  }),
  rainbow: ({ second, background, card }) => ({
    sky: [mixColors(background, second, 0.6), mixColors(background, second, 0.2)],
    layers: [
      ...['#ff6b6b', '#ffa04d', '#ffdc5e', '#72d68b', '#5cb8f5', '#a98bf0'].map((stroke, i) => ({
        d: disc(200, 176, 144 - i * 12),
        stroke,
        width: 12.5,
      })),
      { d: cloud(78, 158, 28) + cloud(322, 158, 28), fill: card },
    ],
  }),
  rays: ({ accent, second, card }) => {
    const tips = around(36, () => 320, [200, 90]);
    return {
      sky: [second, mixColors(second, accent, 0.25)],
      layers: [{ d: join(18, (i) => outline([[200, 90], ...tips.slice(i * 2, i * 2 + 2)])), fill: card, opacity: 0.4 }],
    };
  },
  checks: ({ accent, second }) => ({
    sky: [second, second],
    layers: [{ d: join(90, (i) => box((i % 10) * 40 + (Math.floor(i / 10) % 2) * 20, Math.floor(i / 10) * 20, 20, 20)), fill: accent }],
  }),
  arches: ({ accent, second }) => ({
    sky: [mixColors(accent, '#000000', 0.45), mixColors(accent, '#000000', 0.15)],
    layers: [
      {
        d: join(110, (i) => {
          const [x, y] = [(i % 11) * 40 - (Math.floor(i / 11) % 2) * 20, Math.floor(i / 11) * 20 + 20];
          return `M${x} ${y}a20 20 0 0 1 40 0M${x + 20} ${y}v-13m0 13l-8 -11m8 11l8 -11`;
        }),
        stroke: second,
        width: 0.9,
        opacity: 0.8,
      },
    ],
  }),
  bunting: ({ accent, second, background, card, text }) => {
    const sag = (x: number) => 26 + Math.sin((x / 400) * Math.PI) * 30;
    const flag = (i: number) => outline([[i * 34 - 2, sag(i * 34 - 2)], [i * 34 + 28, sag(i * 34 + 28)], [i * 34 + 13, sag(i * 34 + 13) + 30]]);
    return {
      sky: [mixColors(background, second, 0.45), mixColors(background, second, 0.25)],
      layers: [
        ...[accent, card, second].map((fill, turn) => ({ d: join(4, (i) => flag(i * 3 + turn)), fill })),
        { d: `M${times(21, (i) => `${i * 20} ${sag(i * 20)}`).join('L')}`, stroke: text, width: 1, opacity: 0.6 },
      ],
    };
  },
};
