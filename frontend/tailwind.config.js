const COLOR_TOKENS = [
  'background',
  'surface',
  'raised',
  'line',
  'ink',
  'muted',
  'accent',
  'on-accent',
  'accent-ink',
  'accent-soft',
  'danger',
  'danger-soft',
];

const isWeb = (process.env.NATIVEWIND_OS ?? 'web') === 'web';

module.exports = {
  content: ['./App.tsx', './src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Both defaults put rules on every element and its pseudo-elements, which
  // triples the time that a browser takes to style a screen. index.html has the reset.
  corePlugins: { preflight: false },
  experimental: { optimizeUniversalDefaults: isWeb },
  theme: {
    extend: {
      colors: Object.fromEntries(
        COLOR_TOKENS.map((name) => [
          name,
          `rgb(var(--${name}) / <alpha-value>)`,
        ]),
      ),
      maxWidth: { column: '640px' },
    },
  },
};
