import type { Feature } from '@/navigation/feature';

export const privacy: Feature = {};
