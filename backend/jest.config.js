// Native ES modules, because NestJS, PGlite and the scripts that start the relay are.
export default {
  rootDir: '..',
  roots: [
    '<rootDir>/backend/src',
    '<rootDir>/backend/test',
    '<rootDir>/protocol/src',
  ],
  testMatch: ['**/*.spec.ts'],
  testTimeout: 120_000,
  extensionsToTreatAsEsm: ['.ts'],
  transform: {
    '\\.ts$': [
      'babel-jest',
      { configFile: false, presets: ['@babel/preset-typescript'] },
    ],
  },
};
