import type { Feature } from '@/navigation/feature';

export type JournalRoutes = {
  Journal: undefined;
  JournalEntry:
    { id?: string; title?: string; authorAlterId?: string } | undefined;
  Prompts: undefined;
};

export const journalFeature: Feature<JournalRoutes> = {
  screens: {},
};
