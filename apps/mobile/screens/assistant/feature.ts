import type { Feature } from '@/navigation/feature';

export const assistant: Feature = {};
