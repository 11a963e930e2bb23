import type { Feature } from '@/navigation/feature';
import { ExerciseScreen } from './exercise-screen';
import { ExercisesScreen } from './exercises-screen';
import { SupportScreen } from './support-screen';

export type SupportRoutes = {
  Support: undefined;
  Exercises: undefined;
  Exercise: { id: string };
  Learn: undefined;
};

export const supportFeature: Feature<SupportRoutes> = {
  screens: {
    Support: () => SupportScreen,
    Exercises: () => ExercisesScreen,
    Exercise: () => ExerciseScreen,
  },
};
