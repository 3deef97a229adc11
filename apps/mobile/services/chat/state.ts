import type {
  ChatMessage,
  EngineUpdate,
  RoomView,
  Session,
  Verification,
} from '@investor-network/chat-engine/types';
import { createStore } from '../store';

/** `insecure`: a browser at a plain http address, where it has no cryptography. */
export type EngineStatus = 'starting' | 'running' | 'other-tab' | 'insecure' | 'failed';

const NO_SESSION: Session = { device: null, keys: 'unknown', hasPassphrase: false };

export const engineStatus = createStore<EngineStatus>('starting');
export const chatSession = createStore(NO_SESSION);
export const verification = createStore<Verification | null>(null);
/** By room id. */
export const roomViews = createStore<ReadonlyMap<string, RoomView>>(new Map());
/** By room id, oldest first, for the rooms that have been watched. */
export const timelines = createStore<ReadonlyMap<string, ChatMessage[]>>(new Map());

export function applyUpdate(update: EngineUpdate) {
  switch (update.type) {
    case 'session':
      return chatSession.set(update.session);
    case 'verification':
      return verification.set(update.verification);
    case 'rooms': {
      const views = new Map(roomViews.get());
      update.removed.forEach((roomId) => views.delete(roomId));
      update.changed.forEach((view) => views.set(view.roomId, view));
      return roomViews.set(views);
    }
    case 'messages': {
      const outdated = new Set([...update.removed, ...update.changed.map(({ id }) => id)]);
      const kept = timelines.get().get(update.roomId) ?? [];
      const messages = [...kept.filter(({ id }) => !outdated.has(id)), ...update.changed];
      messages.sort((a, b) => a.position - b.position);
      return timelines.set(new Map(timelines.get()).set(update.roomId, messages));
    }
  }
}

export function forgetChatState() {
  chatSession.set(NO_SESSION);
  verification.set(null);
  roomViews.set(new Map());
  timelines.set(new Map());
}
