import type { ReactNode } from 'react';
import { Loaded } from '@/components/loaded';
import { Screen } from '@/components/screen';
import { readProfile, type Profile } from '@/db/functions/profile';
import { useRead } from '@/hooks/use-read';

type Props = {
  id: string;
  title: string;
  children: (profile: Profile) => ReactNode;
};

/** Leaves the whole screen to `children` once there is a profile to show. */
export function WithProfile({ id, title, children }: Props) {
  const query = useRead(readProfile, { id });
  if (query.data) return children(query.data);
  return (
    <Screen title={title}>
      <Loaded query={query}>{children}</Loaded>
    </Screen>
  );
}
