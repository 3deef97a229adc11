import type { Feature } from '@/navigation/feature';
import { PaymentCourier } from './PaymentCourier';
import { PremiumScreen } from './PremiumScreen';
import { PremiumSettings } from './PremiumSettings';

declare module '@/navigation/routes' {
  interface StackRoutes {
    Premium: undefined;
  }
}

export const billing: Feature = {
  screens: { Premium: { component: PremiumScreen, path: 'premium' } },
  slots: { background: PaymentCourier, settingsSections: PremiumSettings },
};
