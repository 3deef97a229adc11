export const account = {
  profile: 'Profile',
} as const;
