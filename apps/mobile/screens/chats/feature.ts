import type { Feature } from '@/navigation/feature';

export const chats: Feature = {};
