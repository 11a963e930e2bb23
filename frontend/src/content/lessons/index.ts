import { EVERYDAY_LESSONS } from './everyday';
import { INSIDE_LESSONS } from './inside';
import { STEADYING_LESSONS } from './steadying';

export const LESSON_GROUPS = [
  { title: 'Finding your feet', lessons: STEADYING_LESSONS },
  { title: 'Getting along inside', lessons: INSIDE_LESSONS },
  { title: 'Everyday life', lessons: EVERYDAY_LESSONS },
];

export const LESSONS = LESSON_GROUPS.flatMap(({ lessons }) => lessons);
