/** Something that can hold the front without being a person. */
export type FrontState = {
  id: string;
  name: string;
  color: string;
  description: string;
};

export const ASLEEP_STATE_ID = 'asleep';
export const UNSURE_STATE_ID = 'unsure';

export const BUILT_IN_STATES = [
  {
    id: ASLEEP_STATE_ID,
    name: 'Asleep',
    color: '#5c6bc0',
    description: 'The body is resting',
    icon: 'moon',
  },
  {
    id: 'blurry',
    name: 'Blurry',
    color: '#546e7a',
    description: 'Blended, or hard to tell apart',
    icon: 'cloud',
  },
  {
    id: UNSURE_STATE_ID,
    name: 'Unsure',
    color: '#86675c',
    description: 'You can say who it was later',
    icon: 'help',
  },
] as const satisfies (FrontState & { icon: string })[];
