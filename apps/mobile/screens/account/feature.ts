import type { Feature } from '@/navigation/feature';

declare module '@/navigation/routes' {
  interface StackRoutes {
    Profile: undefined;
  }
}

export const account: Feature = {};
