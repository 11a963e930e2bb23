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

module.exports = {
  content: ['./App.tsx', './src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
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
