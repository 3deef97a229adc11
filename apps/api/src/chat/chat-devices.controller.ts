import { chatDeviceRoutes } from '@investor-network/contract/chat-routes';
import { Controller } from '@nestjs/common';
import { Route, type Input } from '../common/route';
import { ChatDevices } from './chat-devices';

@Controller()
export class ChatDevicesController {
  constructor(private readonly devices: ChatDevices) {}

  @Route(chatDeviceRoutes.list)
  list({ caller }: Input<typeof chatDeviceRoutes.list>) {
    return this.devices.list(caller.id);
  }

  @Route(chatDeviceRoutes.remove)
  remove({ caller, params }: Input<typeof chatDeviceRoutes.remove>) {
    return this.devices.remove(caller.id, params.deviceId);
  }
}
