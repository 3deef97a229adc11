export const news = {
  title: 'News',
  alsoIn_one: 'also in {{count}} source',
  alsoIn_other: 'also in {{count}} sources',
  read: 'Read article',
  discuss: 'Discuss',
  otherSources: 'Also reported by',
  sourceMuted: 'You muted {{name}}, so this story is not in your feed.',
  sample: 'This is a sample story, written to show the app. It is not real news.',
  why: {
    title: 'Why these tags',
    text: 'Mentions {{words}}',
    category: 'The publisher filed it under {{words}}',
    source: 'This source usually covers it',
    moderator: 'Set by a moderator',
  },
} as const;
