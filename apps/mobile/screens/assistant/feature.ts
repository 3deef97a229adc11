import type { Feature } from '@/navigation/feature';
import { ConversationScreen } from './ConversationScreen';
import { AssistantButton, ConversationsScreen } from './ConversationsScreen';

declare module '@/navigation/routes' {
  interface StackRoutes {
    Assistant: undefined;
    /** The id is `new` until there is a first answer. */
    AssistantConversation: { id: string; projectId?: string };
  }
}

export const assistant: Feature = {
  screens: {
    Assistant: { component: ConversationsScreen, path: 'assistant' },
    AssistantConversation: { component: ConversationScreen, path: 'assistant/:id' },
  },
  slots: { headerActions: AssistantButton },
};
