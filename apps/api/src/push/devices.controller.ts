import { deviceFormSchema, type DeviceForm } from '@investor-network/contract/push';
import { Body, Controller, HttpCode, Post } from '@nestjs/common';
import { CurrentCaller, type Caller } from '../common/access';
import { Devices } from './devices';

@Controller('devices')
export class DevicesController {
  constructor(private readonly devices: Devices) {}

  @Post()
  @HttpCode(204)
  register(
    @CurrentCaller() caller: Caller,
    @Body({ schema: deviceFormSchema }) form: DeviceForm,
  ): Promise<void> {
    return this.devices.register(caller, form);
  }
}
