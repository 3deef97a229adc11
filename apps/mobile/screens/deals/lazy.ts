export { EditDealScreen, NewDealScreen } from './DealFormScreen';
export { DealScreen } from './DealScreen';
export { DealsScreen } from './DealsScreen';
export { DealsListener } from './queries';
