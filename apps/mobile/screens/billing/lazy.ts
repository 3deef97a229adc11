export { PaymentCourier } from './PaymentCourier';
export { PremiumScreen } from './PremiumScreen';
export { PremiumSettings } from './PremiumSettings';
