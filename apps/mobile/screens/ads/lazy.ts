export { EditAdScreen, NewAdScreen } from './AdFormScreen';
export { AdsScreen, AdsTool } from './AdsScreen';
export { AdsWatcher } from './AdsWatcher';
