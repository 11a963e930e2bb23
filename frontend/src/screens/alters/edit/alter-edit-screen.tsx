import { Loaded } from '@/components/loaded';
import { Screen } from '@/components/screen';
import { readAlterDetails } from '@/db/functions/alter-edit';
import { useRead } from '@/hooks/use-read';
import { useTerms } from '@/stores/settings';
import { AlterForm } from './alter-form';

export function AlterEditScreen({ id }: { id: string }) {
  const t = useTerms();
  const query = useRead(readAlterDetails, { id });
  return query.data ? (
    <AlterForm id={id} stored={query.data} />
  ) : (
    <Screen title={`Edit ${t.alter}`}>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}
