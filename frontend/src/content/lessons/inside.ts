import type { Lesson } from './lesson';

export const INSIDE_LESSONS: Lesson[] = [
  {
    id: 'communication',
    title: 'Starting to talk inside',
    summary: 'Small ways to be in touch',
    paragraphs: [
      'Being in touch inside doesn’t always sound like talking. It can be a picture, a tug of feeling, a song that won’t leave, or a note you don’t remember writing. Often it is nothing at all for a long while.',
      'Begin as you might with a new neighbour. Say hello, say a little about the day, and ask something easy. “What shall we eat?” is a kinder first question than “What happened to you?”',
      'Nobody owes an answer, or a name. You may wonder whether you are making it up; many people do. You don’t have to settle that in order to be friendly.',
    ],
    practice: [
      'At about the same time each day, say: “I’m here if anyone wants to say anything.”',
      'Leave a short, friendly note on the board for whoever comes next.',
    ],
    reflection:
      'What would you like the others to know today? How would you like to be greeted yourself?',
    exerciseId: 'word-inside',
  },
  {
    id: 'cooperation',
    title: 'Deciding things together',
    summary: 'Sharing one life fairly',
    paragraphs: [
      'Sharing a body means sharing one diary, one purse and one night’s sleep. Wanting different things from them is natural. You don’t have to agree, or even like each other, to make a fair arrangement.',
      'Ask what sits underneath each wish. One {alter} wants to go to the party because they are lonely. Another refuses because crowds are frightening. Seeing one friend for an hour might suit them both.',
      'Trust tends to grow from small promises that are kept. Try an agreement for a week, write it where everyone can find it, and then ask how it went. Leave time for those who speak slowly or are seldom around.',
    ],
    practice: [
      'Make one small choice together, such as what to wear or watch.',
      'Agree which decisions should wait a day, so that others can have a say.',
    ],
    reflection:
      'What is one thing that most of you want, even if for different reasons?',
  },
  {
    id: 'hard-to-like',
    title: 'When someone inside is hard to be with',
    summary: 'Curiosity, with limits',
    paragraphs: [
      'Someone inside may be angry, harsh or frightening. Or you may be the one whom the others avoid. Either can be lonely and tiring.',
      'Harshness is sometimes an attempt to protect: to keep everyone quiet, careful or out of reach. It may not be, and only they can say. Asking “What are you worried would happen?” tends to go further than arguing.',
      'Listening doesn’t mean accepting harm. You can say: “I want to hear this, and I won’t be called names.” If anyone feels close to hurting the body or someone else, you don’t have to handle that alone. Reach a person you trust, a helpline or the emergency services.',
    ],
    practice: [
      'Think of one sentence that is both respectful and firm.',
      'Thank someone inside for one thing they have carried, if you can mean it.',
    ],
    reflection:
      'What would make a hard conversation inside feel fair to everyone in it?',
  },
  {
    id: 'comfort',
    title: 'Comfort and play',
    summary: 'For the young, the tired and everyone else',
    paragraphs: [
      'Some in a {system} may feel young, and anyone can feel small on a bad day. Wanting a soft toy, a cartoon or the same story again is nothing to be ashamed of.',
      'Fear seldom listens to long explanations. Short, true sentences travel further: “I’m here. We’re in our kitchen. You haven’t done anything wrong.” Promise only what you can keep.',
      'Enjoyment matters as much as coping does. It can feel strange or undeserved at first, so begin with a few minutes. It may also be a relief to agree who looks after the grown-up jobs, so that nobody young feels they must.',
    ],
    practice: [
      'Put a few comforting things together where anyone can find them.',
      'Let someone who rarely chooses pick a snack, a colour or a song.',
    ],
    reflection: 'What brings comfort or fun to different ones of you?',
    exerciseId: 'colour-hunt',
  },
];
