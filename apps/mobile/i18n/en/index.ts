export { LABELS as labels } from '@investor-network/contract/labels';
export { account } from './account';
export { billing } from './billing';
export { common } from './common';
export { newsSources } from './news-sources';
