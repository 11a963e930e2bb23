export type Resource = { title: string; description: string; url: string };

export const HELPLINES: Resource = {
  title: 'Find A Helpline',
  description: 'Someone to call or text, in your own country.',
  url: 'https://findahelpline.com',
};

export const RESOURCES: Resource[] = [
  HELPLINES,
  {
    title: 'Mind',
    description: 'A UK charity’s plain guide to dissociation.',
    url: 'https://www.mind.org.uk/information-support/types-of-mental-health-problems/dissociation-and-dissociative-disorders/',
  },
  {
    title: 'ISSTD',
    description:
      'The International Society for the Study of Trauma and Dissociation.',
    url: 'https://www.isst-d.org/',
  },
  {
    title: 'Beauty After Bruises',
    description:
      'A long list of ways to ground, from a charity for trauma survivors.',
    url: 'https://www.beautyafterbruises.org/blog/grounding101',
  },
  {
    title: 'An Infinite Mind',
    description: 'Education and events for people who live with dissociation.',
    url: 'https://www.aninfinitemind.org/',
  },
  {
    title: 'More Than One',
    description:
      'A short introduction to plurality, to share with someone you trust.',
    url: 'https://morethanone.info/',
  },
];

export const FURTHER_READING = {
  title: 'Coping with Trauma-Related Dissociation',
  authors: 'Suzette Boon, Kathy Steele and Onno van der Hart, 2011',
  note: 'A workbook that teaches skills like these in depth. The lessons here were written for this app, and the book’s authors and publisher have not reviewed or endorsed them.',
};
