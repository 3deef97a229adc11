export { LABELS as labels } from '@investor-network/contract/labels';
export { account } from './account';
export { common } from './common';
