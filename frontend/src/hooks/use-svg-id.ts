import { useId } from 'react';

/** An id that is safe inside url(#...), which React's own is not. */
export const useSvgId = (): string => `svg${useId().replace(/\W/g, '')}`;
