import type { Feature } from '@/navigation/feature';

export const matches: Feature = {};
