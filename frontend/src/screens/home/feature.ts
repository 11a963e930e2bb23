import type { Feature } from '@/navigation/feature';
import { HomeScreen } from './home-screen';

export type HomeRoutes = {
  Home: undefined;
};

export const homeFeature: Feature<HomeRoutes> = {
  screens: { Home: () => HomeScreen },
};
