import { useCallback } from 'react';
import { changeFront } from '@/db/functions/front';
import type { FrontAct } from '@/domain/front/acts';
import { useFronters } from '@/hooks/use-fronters';
import { writeFront } from '@/stores/front-undo';
import { choose } from '@/stores/overlays';
import { useTerms } from '@/stores/settings';
import { describeAct, formatRecent } from './words';

/** Applies an act at once. Resolves to whether it was stored. */
export type Act = (act: FrontAct) => Promise<boolean>;

/** Acts as of an instant, or as of now. It asks only before a backdated switch erases a later stay. */
export function useAct(at?: number): Act {
  const t = useTerms();
  const { lookOf } = useFronters();
  return useCallback(
    async (act) => {
      const label =
        describeAct(act, (fronter) => lookOf(fronter).name, t) +
        (at === undefined ? '' : `, as of ${formatRecent(at)}`);
      const tried = await writeFront(changeFront, { act, at }, label);
      if (tried?.result.laterStayAt === undefined) return tried !== null;

      const nextTime = formatRecent(tried.result.laterStayAt);
      const later = await choose({
        title: 'Something later is logged',
        message: `Someone else arrived at ${nextTime}, which is after this ${t.switch}.`,
        choices: [
          { label: `Keep it, and end this at ${nextTime}`, value: 'keep' },
          {
            label: 'Replace everything since',
            value: 'replace',
            destructive: true,
          },
        ],
      });
      return (
        later !== undefined &&
        (await writeFront(
          changeFront,
          { act, at: tried.result.at, later },
          label,
        )) !== null
      );
    },
    [at, lookOf, t],
  );
}
