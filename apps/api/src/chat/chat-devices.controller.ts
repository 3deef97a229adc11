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

  @Route(chatDeviceRoutes.check)
  async check({ body }: Input<typeof chatDeviceRoutes.check>) {
    return { exists: (await this.devices.ownerOf(body)) !== undefined };
  }

  @Route(chatDeviceRoutes.retire)
  retire({ body }: Input<typeof chatDeviceRoutes.retire>) {
    return this.devices.retire(body);
  }

  @Route(chatDeviceRoutes.remove)
  remove({ caller, params }: Input<typeof chatDeviceRoutes.remove>) {
    return this.devices.remove(caller, params.deviceId);
  }
}
