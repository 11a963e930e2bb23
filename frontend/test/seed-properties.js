// The same cases on every run. Set SEED to explore others.
require('fast-check').configureGlobal({ seed: Number(process.env.SEED ?? 1) });
