import type { Lesson } from './lesson';

export const STEADYING_LESSONS: Lesson[] = [
  {
    id: 'own-pace',
    title: 'Going at your own pace',
    summary: 'How to read these, and when to stop',
    paragraphs: [
      'These lessons are about getting through ordinary days a little more easily. None of them asks you to remember anything painful, and none of them tells your {system} what it should become.',
      'Read them in any order. Someone inside may be curious while someone else wants nothing to do with them. Both are allowed. If you find a lesson already ticked and don’t remember it, you are welcome to read it afresh.',
      'Sometimes the words start to swim, or you feel suddenly sleepy, cross or far away. That can be a way of saying “enough for now”. Stopping there is a skill too, and the page will wait.',
    ],
    practice: [
      'Agree on a word or gesture that anyone inside can use to mean “stop”.',
      'Choose something pleasant and ordinary to do after reading.',
    ],
    reflection: 'How can you tell when you have had enough for now?',
  },
  {
    id: 'grounding',
    title: 'Coming back to now',
    summary: 'Using the senses to find the present',
    paragraphs: [
      'Drifting away is something a mind can get very good at, often for good reasons. Grounding is a way to have more choice about it. You give your attention to something that is really here: a colour, a sound, the floor.',
      'It isn’t meant to push anyone out or to stop {aSwitch}. Whoever is here can ground, and being a little more present is plenty. You can be upset and grounded at the same time.',
      'What helps one {alter} may bother another. One likes a cold glass, one needs music, one would rather not notice the body at all. It is easier to find these things out on a quiet day than in the middle of a hard one.',
    ],
    practice: [
      'Pick one thing in each room that tells you it is the present.',
      'Keep something small with a nice texture in a pocket or bag.',
      'When something works, save it as your own exercise in Quick Support.',
    ],
    reflection:
      'Which sights, sounds or textures help you feel more here? Are there any to avoid?',
    exerciseId: 'five-senses',
  },
  {
    id: 'early-signs',
    title: 'Too much, too little, enough',
    summary: 'Catching the first signs',
    paragraphs: [
      'Some moments hold too much: a racing heart, crowded thoughts, a wish to run. Some hold too little: heaviness, blankness, a world behind glass. In between there is a stretch where you can feel things and still think.',
      'Nobody stays in that stretch all the time. It helps just to know which way you are heading, because the two directions often want different things. Too much may want less light, less noise and a slower pace. Too little may want movement, colour or a strong taste.',
      'The first signs are usually small and very personal. A tight jaw. Reading the same line twice. If you notice only afterwards, that still counts as noticing.',
    ],
    practice: [
      'Once today, ask: too much, too little, or about enough?',
      'Make one small change, then ask again a few minutes later.',
    ],
    reflection: 'What is an early sign of too much for you? And of too little?',
    exerciseId: 'turn-it-down',
  },
  {
    id: 'triggers',
    title: 'Noticing triggers',
    summary: 'When now feels like then',
    paragraphs: [
      'A smell, a tone of voice or a time of year can bring a reaction that seems far bigger than the moment. Often something in the present resembles something from before, and the alarm goes off before there is time to think.',
      'You don’t need to know the story behind it, and there is no need to go looking. “Slammed doors are hard for someone in here” is already useful. With that much, you can plan ahead.',
      'When it happens, look for what is different this time: your age, the place, the choices you have. And sometimes the alarm is right. If someone is hurting or frightening you now, that is not an overreaction to manage. You deserve help with it.',
    ],
    practice: [
      'After a hard moment, log what was around you. A word or two is enough.',
      'For one trigger you can’t avoid, plan a way out and something comforting for afterwards.',
    ],
    reflection:
      'Think of one mild trigger. What could make it a little easier next time?',
    exerciseId: 'here-and-now',
  },
  {
    id: 'calm-places',
    title: 'Calm places',
    summary: 'Somewhere to rest, inside or out',
    paragraphs: [
      'It can help to have somewhere to go that asks nothing of you. It might be a real corner with a blanket, or somewhere imagined: a boat, a library, a burrow, a room on the moon.',
      'If “safe” feels like too big a word, try “quiet” or “a bit better than here”. An invented place is often easiest, since it comes with no memories. Give it whatever it needs, such as thick walls, a wide view or a large friendly animal at the gate.',
      'Some {systems} share one place, and in others everyone has their own. It should be somewhere anyone can choose to go and choose to leave. If you don’t see pictures in your mind, a drawing, a song or a place built in a game does the same job.',
    ],
    practice: [
      'Choose three details: one to see, one to hear and one to touch.',
      'Visit for a minute when things are fairly steady. Then look around the real room.',
    ],
    reflection:
      'What would a restful place have in it? What would be kept out?',
    exerciseId: 'put-it-aside',
  },
];
