export { NewsScreen } from '@/screens/news/NewsScreen';
export { FilterScreen } from './filter/FilterScreen';
export { CompanyScreen } from './follows/CompanyScreen';
export { FollowsRow, FollowsScreen } from './follows/FollowsScreen';
export { MutedSourcesRow, MutedSourcesScreen } from './MutedSourcesScreen';
export { NewItemsScreen } from './NewItemsScreen';
export { ViewList } from './ViewList';
