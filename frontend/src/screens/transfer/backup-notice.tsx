import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { readFirstUse } from '@/db/functions/first-use';
import { backupDueAt } from '@/domain/backup-due';
import { now } from '@/domain/clock';
import { formatDate } from '@/domain/time';
import { useRead } from '@/hooks/use-read';
import { changeSettings } from '@/hooks/write';
import { go } from '@/navigation/navigate';
import { useSetting } from '@/stores/settings';

export function BackupNotice() {
  const lastBackupAt = useSetting('lastBackupAt');
  const dismissedAt = useSetting('backupNoticeDismissedAt');
  const { data: firstUse } = useRead(readFirstUse, undefined, {
    enabled: lastBackupAt === null,
  });
  const startedAt = lastBackupAt ?? firstUse;
  if (
    typeof startedAt !== 'number' ||
    now() < backupDueAt({ startedAt, lastBackupAt, dismissedAt })
  )
    return null;
  return (
    <Banner
      icon="save-outline"
      message={
        lastBackupAt === null
          ? 'Your records are only on this device. A backup keeps them safe if it is lost.'
          : `Your last backup is from ${formatDate(lastBackupAt)}. A new one would keep what came after.`
      }
    >
      <Button
        variant="plain"
        label="Not now"
        onPress={() => changeSettings({ backupNoticeDismissedAt: now() })}
      />
      <Button variant="plain" label="Back up" onPress={() => go('Backup')} />
    </Banner>
  );
}
