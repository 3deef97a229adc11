import { pushRoutes } from '@investor-network/contract/push';
import { Controller } from '@nestjs/common';
import { Route, type Input } from '../common/route';
import { Devices } from './devices';

@Controller()
export class DevicesController {
  constructor(private readonly devices: Devices) {}

  @Route(pushRoutes.register)
  register({ caller, body }: Input<typeof pushRoutes.register>) {
    return this.devices.register(caller, body);
  }
}
