import { colord } from 'colord';

export const DEFAULT_ALTER_COLOR = '#7e8fb0';
export const AA_CONTRAST = 4.5;

export const SWATCHES = {
  Red: '#e5534b',
  Orange: '#f0883e',
  Yellow: '#e3b341',
  Lime: '#8fbf3f',
  Green: '#3fa66a',
  Teal: '#26a69a',
  Sky: '#3db5e6',
  Blue: '#448aff',
  Violet: '#8b72e8',
  Purple: '#b85fd6',
  Pink: '#ec6cab',
  Slate: DEFAULT_ALTER_COLOR,
};

/** A typed colour as #rrggbb, or null unless it has exactly 3 or 6 digits. */
export function parseHexColor(text: string): string | null {
  const digits = /^#?([\da-f]{3}|[\da-f]{6})$/i.exec(text.trim())?.[1];
  return digits ? colord(`#${digits}`).toHex() : null;
}

function luminance(color: string): number {
  const { r, g, b } = colord(color).toRgb();
  const linear = (value: number) =>
    value <= 10 ? value / 3294.6 : ((value / 255 + 0.055) / 1.055) ** 2.4;
  return 0.2126 * linear(r) + 0.7152 * linear(g) + 0.0722 * linear(b);
}

/** WCAG contrast, unrounded: colord's plugin rounds, which can pass a failing pair. */
export function contrast(first: string, second: string): number {
  const ratio = (luminance(first) + 0.05) / (luminance(second) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

/** `amount` of `top` laid over `base`. */
export function mixColors(base: string, top: string, amount: number): string {
  const [under, over] = [colord(base).toRgb(), colord(top).toRgb()];
  const mix = (channel: 'r' | 'g' | 'b') =>
    under[channel] + (over[channel] - under[channel]) * amount;
  return colord({ r: mix('r'), g: mix('g'), b: mix('b') }).toHex();
}

/** Black or white, whichever reads better. One of them always passes AA. */
export const inkOn = (background: string): string =>
  contrast('#ffffff', background) >= AA_CONTRAST ? '#ffffff' : '#000000';

/** The nearest shade of `color` that is readable on `background`. */
export function readableOn(
  color: string,
  background: string,
  ratio = AA_CONTRAST,
): string {
  const ink = inkOn(background);
  for (let amount = 0; amount < 1; amount += 0.04) {
    const shade = mixColors(color, ink, amount);
    if (contrast(shade, background) >= ratio) return shade;
  }
  return ink;
}
