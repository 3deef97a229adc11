export { NewsScreen } from '@/screens/news/NewsScreen';
export { MutedSourcesRow, MutedSourcesScreen } from './MutedSourcesScreen';
export { NewItemsScreen } from './NewItemsScreen';
