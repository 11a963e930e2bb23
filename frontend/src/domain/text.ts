/** Text as search, sorting and mentions compare it: no case and no accents. */
export const foldText = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f\u0591-\u05c7\u064b-\u065f]/g, '')
    .toLowerCase()
    .normalize('NFC');

// Hermes has no Intl.Segmenter. This covers flags, joined emoji and marks.
const FIRST_CHARACTER =
  /^(?:[\u{1F1E6}-\u{1F1FF}]{2}|.(?:[\p{M}\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]|\u200d.)*)/u;

/** What an avatar shows without an image. */
export const initialOf = (name: string): string =>
  FIRST_CHARACTER.exec(name.trim())?.[0].toUpperCase() ?? '?';

/** "1 task", "1,200 tasks". */
export const countOf = (count: number, one: string, many = `${one}s`): string =>
  `${count.toLocaleString()} ${count === 1 ? one : many}`;

export const capitalize = (text: string): string =>
  text.charAt(0).toUpperCase() + text.slice(1);
