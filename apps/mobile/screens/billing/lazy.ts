export { GrantsScreen, GrantsTool } from './grants/GrantsScreen';
export { PaymentSync } from './PaymentSync';
export { PremiumScreen } from './PremiumScreen';
export { PremiumSettings } from './PremiumSettings';
