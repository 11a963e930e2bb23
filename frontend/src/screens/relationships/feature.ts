import type { Feature } from '@/navigation/feature';

export type RelationshipsRoutes = {
  Relationships: undefined;
};

export const relationshipsFeature: Feature<RelationshipsRoutes> = {
  screens: {},
};
