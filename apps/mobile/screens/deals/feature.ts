import type { Feature } from '@/navigation/feature';

export const deals: Feature = {};
