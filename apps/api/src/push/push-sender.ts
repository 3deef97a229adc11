import type { DeviceForm, PushMessage } from '@investor-network/contract/push';

export interface Device {
  id: string;
  memberId: string;
  signInId: string;
  platform: DeviceForm['platform'];
  pushToken: string;
  voipToken: string | null;
}

export interface PushSender {
  /** Gives the device's tokens that will never work again. Throws when a later try might succeed. */
  send(device: Device, message: PushMessage): Promise<string[]>;
}
