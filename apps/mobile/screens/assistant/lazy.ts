export { ConversationScreen } from './ConversationScreen';
export { ConversationsScreen } from './ConversationsScreen';
