import { EmptyState, type EmptyStateProps } from '@/components/empty-state';
import { Screen } from '@/components/screen';
import type { OpenError, OpenProblem } from '@/db/driver';
import { openSession } from '@/stores/session';

const EXPLANATIONS: Record<OpenProblem, EmptyStateProps> = {
  otherTab: {
    icon: 'copy-outline',
    title: 'Open in another tab',
    message:
      'The app runs in one tab at a time, to keep your records safe. Close the other tab, then try again.',
  },
  newerApp: {
    icon: 'arrow-up-circle-outline',
    title: 'Your records need a newer app',
    message:
      'A newer version wrote them. They have been left as they are. Update the app to open them.',
  },
  unreadable: {
    icon: 'alert-circle-outline',
    title: 'Your records could not be opened',
    message:
      'They have been left as they are. Check that the device has free space, then try again.',
  },
};

export function OpenProblemScreen({ error }: { error: OpenError }) {
  const { message, ...explanation } = EXPLANATIONS[error.problem];
  return (
    <Screen title="Daybook">
      <EmptyState
        {...explanation}
        message={
          error.problem === 'unreadable'
            ? `${message} (${error.message})`
            : message
        }
        action={{ label: 'Try again', onPress: openSession }}
      />
    </Screen>
  );
}
