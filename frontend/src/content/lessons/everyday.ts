import type { Lesson } from './lesson';

export const EVERYDAY_LESSONS: Lesson[] = [
  {
    id: 'routine',
    title: 'A gentle routine',
    summary: 'A few fixed points in the day',
    paragraphs: [
      'When time is patchy, a few things that always happen can hold a day together. Whoever arrives can look at the clock and have a fair idea of what comes next.',
      'Two or three fixed points are enough: opening the curtains, eating at midday, a look at tomorrow before bed. Hunger and thirst can be hard to feel from far away, so the clock may be a better guide than the body.',
      'Make a version for bad days too, so small that it is nearly always possible. A missed day leaves nothing to make up. The routine is there to look after you, and you can step back into it anywhere.',
    ],
    practice: [
      'Attach one new thing to something that already happens every day.',
      'Add it as a repeating task, so that anyone can see whether it was done.',
    ],
    reflection:
      'Which two things would make a hard day a little more bearable if they always happened?',
    exerciseId: 'one-next-thing',
  },
  {
    id: 'lost-time',
    title: 'Living with lost time',
    summary: 'Leaving a trail for each other',
    paragraphs: [
      'Finding that hours or days have gone can be frightening, or simply wearing. It isn’t carelessness. Quite often someone else was here, doing their best with the day.',
      'Start with the present: where you are, what time it is, and what the body needs. Catching up can come second, and you don’t have to fill every gap.',
      'A trail helps. Keep keys and money in one place, and plans in one list. Write notes as you would for a friend taking over a shift: what happened, what is next and what was promised. Notes are more likely to be left when nobody gets told off for them.',
    ],
    practice: [
      'Write a short “if you’ve just arrived” note, and keep it somewhere private.',
      'Have a sentence ready for other people, such as “Remind me where we got to?”',
    ],
    reflection:
      'If you arrived in the middle of a day, which three things would you want to be told?',
    exerciseId: 'just-arrived',
  },
  {
    id: 'sleep',
    title: 'Evenings and sleep',
    summary: 'Making nights a little easier',
    paragraphs: [
      'Night can be hard. It is dark and quiet, there is less to distract you, and it may be the only time that some inside get to themselves. Someone may feel that they have to keep watch.',
      'Ask what would help. It might be a lamp, a familiar voice playing softly, a locked door, or some time of their own earlier in the day. You can sleep in any way that suits you, including with the light on or on the sofa.',
      'If you wake frightened, find the present first and leave the dream for later. And if sleep won’t come, lying somewhere comfortable with something gentle to listen to is a fine way to spend the time.',
    ],
    practice: [
      'Leave something by the bed that belongs only to your life now.',
      'End the day with the same two or three steps, and a goodnight inside.',
    ],
    reflection: 'What would make bedtime feel a little better, and for whom?',
    exerciseId: 'longer-out',
  },
  {
    id: 'other-people',
    title: 'Other people and your limits',
    summary: 'Saying no, and choosing whom to tell',
    paragraphs: [
      'Different {alters} can feel very differently about the same person. One says yes while another dreads it. “Let me get back to you” buys time to ask inside, and it needs no reason.',
      'Whether to tell anyone about your {system} is up to you all. Telling can bring relief, and it can’t be taken back. Notice how a person treats small confidences and small refusals before you offer a large one.',
      'You can also ask for what you need without explaining why. “I remember things better in writing” and “I need a few minutes outside” are whole requests. Keeping something private is not lying.',
    ],
    practice: [
      'Practise one way of saying no, aloud, while you are alone.',
      'Note who knows what, so that nobody inside has to guess.',
    ],
    reflection:
      'With whom do you feel most at ease? What do they do that helps?',
  },
  {
    id: 'hard-days',
    title: 'A plan for hard days',
    summary: 'Written now, for whoever needs it later',
    paragraphs: [
      'On a very hard day it is difficult to remember what helps, and the one who is here may never have known. A plan written on a steadier day can do the remembering.',
      'Keep it short and simple enough for the youngest reader. Say what the early signs are, two things to try, somewhere to go and whom to contact. Add what can be cancelled without guilt.',
      'Include other people: a friend, someone who supports you, a helpline. You don’t have to be at your worst to call, and you don’t have to mention your {system}. Afterwards, go gently. A hard day doesn’t undo what you have learned.',
    ],
    practice: [
      'Save your plan as your own exercise in Quick Support, one step on each line.',
      'Find a helpline for your country now, while you don’t need one.',
    ],
    reflection:
      'What would you want to hear on a very hard day, and from whom?',
    exerciseId: 'feet-on-floor',
  },
];
