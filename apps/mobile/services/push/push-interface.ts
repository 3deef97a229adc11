import { pushMessageSchema, type DeviceForm, type PushMessage } from '@investor-network/contract/push';

/** A phone that a push has woken stays awake until what the listener returns has settled. */
export type PushListener = (message: PushMessage) => unknown;

/** Each `on…` returns the function that stops listening. */
export interface Push {
  /** The tokens to post to `/devices`. It asks the member nothing. */
  register(): Promise<DeviceForm>;
  onMessage(listener: PushListener): () => void;
  /** The tokens have changed: register again. */
  onRenewal(listener: () => void): () => void;
  /** The member tapped an alert, perhaps the one that started the app. */
  onOpen(listener: (path: string) => void): () => void;
}

/** Undefined for what this version of the app does not know. */
export const readPush = (data: unknown) => pushMessageSchema.safeParse(data).data;
