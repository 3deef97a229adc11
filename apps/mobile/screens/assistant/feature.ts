import type { Feature } from '@/navigation/feature';
import { lazyPartsOf } from '@/navigation/lazy';
import { AssistantButton } from './AssistantButton';

declare module '@/navigation/routes' {
  interface StackRoutes {
    Assistant: undefined;
    /** The id is `new` until there is a first answer. */
    AssistantConversation: { id: string; projectId?: string };
  }
}

const lazy = lazyPartsOf('assistant');

export const assistant: Feature = {
  screens: {
    Assistant: { component: lazy.screen('ConversationsScreen'), path: 'assistant' },
    AssistantConversation: { component: lazy.screen('ConversationScreen'), path: 'assistant/:id' },
  },
  slots: { headerActions: AssistantButton },
};
