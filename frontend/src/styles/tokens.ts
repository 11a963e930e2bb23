import { inkOn, mixColors, readableOn } from '@/domain/color';

const NEUTRALS = {
  light: {
    background: '#ffffff',
    surface: '#f3f4f7',
    raised: '#e6e8ee',
    line: '#d3d6de',
    ink: '#1b1c1f',
    muted: '#585c66',
    danger: '#b3261e',
    'danger-soft': '#fbe9e7',
  },
  dark: {
    background: '#212121',
    surface: '#2c2c2e',
    raised: '#39393c',
    line: '#4a4a4e',
    ink: '#f2f2f3',
    muted: '#b4b6bc',
    danger: '#ffa59c',
    'danger-soft': '#462b29',
  },
};

export type Scheme = keyof typeof NEUTRALS;
export type Colors = ReturnType<typeof colorsFor>;

/** Every colour of a theme. Whatever the accent, its text passes WCAG AA. */
export function colorsFor(scheme: Scheme, chosenAccent: string) {
  const neutrals = NEUTRALS[scheme];
  const accent =
    scheme === 'light'
      ? readableOn(chosenAccent, '#ffffff')
      : readableOn(chosenAccent, neutrals.background);
  const soft = mixColors(
    neutrals.background,
    accent,
    scheme === 'light' ? 0.13 : 0.17,
  );
  return {
    ...neutrals,
    accent,
    'on-accent': inkOn(accent),
    'accent-ink': readableOn(readableOn(accent, neutrals.raised), soft),
    'accent-soft': soft,
  };
}

/** Font size and line height at text scale 1. */
export const TYPE_SCALE = {
  display: [28, 34],
  title: [20, 26],
  heading: [17, 23],
  body: [16, 22],
  label: [14, 19],
  caption: [13, 17],
} as const;

/** As wide as a screen's column gets: `max-w-column` in classes. */
export const COLUMN_WIDTH = 640;
