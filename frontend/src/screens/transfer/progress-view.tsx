import { View } from 'react-native';
import { Text } from '@/components/text';
import type { Progress } from '@/transfer/progress';

export function ProgressView({ label, done }: Progress) {
  const percent = Math.round(done * 100);
  return (
    <View className="grow justify-center gap-3 px-4 pb-16">
      <Text variant="heading" aria-live="polite" className="text-center">
        {label}…
      </Text>
      <View
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        className="h-2 overflow-hidden rounded-full bg-raised"
      >
        <View className="h-2 rounded-full bg-accent" style={{ width: `${Math.max(percent, 3)}%` }} />
      </View>
      <Text variant="label" tone="muted" className="text-center">
        Keep the app open. If it closes now, nothing is lost.
      </Text>
    </View>
  );
}
