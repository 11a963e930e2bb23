import type { Feature } from '@/navigation/feature';

export type BoardsRoutes = {
  Boards: { groupId?: string } | undefined;
  Meetings: undefined;
};

export const boardsFeature: Feature<BoardsRoutes> = {
  screens: {},
};
