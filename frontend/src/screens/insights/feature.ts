import type { Feature } from '@/navigation/feature';
import { AnalyticsScreen } from './analytics-screen';
import { ReportScreen } from './report/report-screen';
import { TimelineScreen } from './timeline/timeline-screen';

export type InsightsRoutes = {
  Analytics: undefined;
  Timeline: undefined;
  Report: undefined;
};

export const insightsFeature: Feature<InsightsRoutes> = {
  screens: {
    Analytics: () => AnalyticsScreen,
    Timeline: () => TimelineScreen,
    Report: () => ReportScreen,
  },
};
