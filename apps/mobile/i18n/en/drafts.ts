export const drafts = {
  restored: 'This is a draft that you did not send.',
  restoredChanges: 'Changes that you did not save are back: {{fields}}.',
  discard: 'Discard',
  notSent: 'What you wrote was not sent. It is kept as a draft.',
  conflict: {
    title: 'Changed on another device',
    banner: 'Another device changed the same field. Choose which version to keep.',
    message: 'Your other changes are merged. Choose a version of what both devices changed.',
    review: 'Choose',
    here: 'On this device',
    there: 'On the other device',
    keep: 'Keep the chosen versions',
    empty: 'Empty',
  },
} as const;
