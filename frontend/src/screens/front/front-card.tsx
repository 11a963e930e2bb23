import { AlterChip } from '@/components/alter/alter-chip';
import { Card } from '@/components/card';
import { ChipRow } from '@/components/chip';
import { Text } from '@/components/text';
import { go } from '@/navigation/navigate';
import { frontStore } from '@/stores/front';
import { useTerms } from '@/stores/settings';

export function FrontCard() {
  const t = useTerms();
  const { sessions } = frontStore();
  return (
    <Card>
      <Text variant="heading">
        {sessions.length > 0 ? `${t.Fronting} now` : `Nobody is ${t.fronting}`}
      </Text>
      <ChipRow>
        {sessions.map(
          ({ id, alterId }) =>
            alterId && (
              <AlterChip
                key={id}
                alterId={alterId}
                onPress={() => go('FrontPanel')}
              />
            ),
        )}
      </ChipRow>
    </Card>
  );
}
