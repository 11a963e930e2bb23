import { sameFronter, type Fronter, type Level } from '@/domain/front/spans';
import { frontStore } from '@/stores/front';

/** How an alter or state is here right now, if they are. */
export const useLevelOf = (fronter: Fronter | undefined): Level | undefined =>
  frontStore(
    ({ sessions }) => fronter && sessions.find(sameFronter(fronter))?.level,
  );
