export { PaymentSync } from './PaymentSync';
export { PremiumScreen } from './PremiumScreen';
export { PremiumSettings } from './PremiumSettings';
