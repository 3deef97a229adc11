import type { Feature } from '@/navigation/feature';

export const federation: Feature = {};
