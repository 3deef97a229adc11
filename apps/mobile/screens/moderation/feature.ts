import type { Feature } from '@/navigation/feature';

export const moderation: Feature = {};
