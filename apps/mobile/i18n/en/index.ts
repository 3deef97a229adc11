export { account } from './account';
export { ads } from './ads';
export { billing } from './billing';
export { common } from './common';
export { LABELS as labels } from '@investor-network/contract/labels';
export { feed } from './feed';
export { news } from './news';
export { newsSources } from './news-sources';
export { posts } from './posts';
