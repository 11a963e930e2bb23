/** All of its text may hold term placeholders. Progress is stored by id, so an id cannot change. */
export type Lesson = {
  id: string;
  title: string;
  summary: string;
  paragraphs: string[];
  /** Small things to try. */
  practice: string[];
  reflection: string;
  /** A built-in exercise that goes with it. */
  exerciseId?: string;
};
