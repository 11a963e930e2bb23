import type { Feature } from '@/navigation/feature';

export type TasksRoutes = {
  Tasks: undefined;
  Reminders: undefined;
};

export const tasksFeature: Feature<TasksRoutes> = {
  screens: {},
};
