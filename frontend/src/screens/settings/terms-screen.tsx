import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { TermsFields } from './terms-fields';

export function TermsScreen() {
  return (
    <Screen title="Our words">
      <Text tone="muted">
        The app and its reports use the words that you pick here.
      </Text>
      <TermsFields />
    </Screen>
  );
}
