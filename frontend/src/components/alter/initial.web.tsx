import type { CSSProperties } from 'react';

/** Drawn by CSS, so that find-in-page, copying and voice control do not take it for part of the name. */
export const Initial = ({
  letter,
  style,
}: {
  letter: string;
  style: CSSProperties;
}) => (
  <span
    data-letter={letter}
    style={{
      ...style,
      fontFamily: style.fontFamily ?? 'system-ui, Roboto, sans-serif',
    }}
    className="leading-normal before:content-[attr(data-letter)]"
  />
);
