import type { Feature } from '@/navigation/feature';

export type FriendsRoutes = {
  Friends: undefined;
};

export const friendsFeature: Feature<FriendsRoutes> = {
  screens: {},
};
