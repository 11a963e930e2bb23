import { useState } from 'react';
import { Button } from '@/components/button';
import { Text } from '@/components/text';
import type { Exercise } from '@/domain/exercise';
import { ExercisePlayer } from './exercise-player';
import { HelplineRow } from './resource-row';
import { Suggestions } from './suggestions';

/** The body of the distress prompt. An exercise plays right here, since a screen would open underneath the sheet. */
export function SupportOffer() {
  const [exercise, setExercise] = useState<Exercise | null>(null);
  if (exercise) {
    return (
      <>
        <Text
          variant="heading"
          role="heading"
          aria-level={2}
          className="text-center"
        >
          {exercise.title}
        </Text>
        <ExercisePlayer
          exercise={exercise}
          onFinish={() => setExercise(null)}
        />
        <Button
          variant="plain"
          label="Try something else"
          onPress={() => setExercise(null)}
        />
      </>
    );
  }
  return (
    <>
      <Text className="px-1">
        That’s saved. It sounds hard. If you’d like something to steady you,
        what feels closest?
      </Text>
      <Suggestions onPick={setExercise} />
      <HelplineRow />
    </>
  );
}
