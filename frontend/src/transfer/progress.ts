/** `done` runs from 0 to 1. */
export type Progress = { label: string; done: number };
export type OnProgress = (progress: Progress) => void;
