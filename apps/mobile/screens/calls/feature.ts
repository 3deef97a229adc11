import type { Feature } from '@/navigation/feature';

export const calls: Feature = {};
