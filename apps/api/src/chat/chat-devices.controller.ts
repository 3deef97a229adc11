import { deviceIdSchema, listedDeviceSchema, type ListedDevice } from '@investor-network/contract/chat';
import { Controller, Delete, Get, HttpCode, Param } from '@nestjs/common';
import { CurrentCaller, Returns, type Caller } from '../common/access';
import { ChatDevices } from './chat-devices';

@Controller('chat-devices')
export class ChatDevicesController {
  constructor(private readonly devices: ChatDevices) {}

  @Get()
  @Returns(listedDeviceSchema.array())
  list(@CurrentCaller() caller: Caller): Promise<ListedDevice[]> {
    return this.devices.list(caller.id);
  }

  @Delete(':deviceId')
  @HttpCode(204)
  remove(
    @CurrentCaller() caller: Caller,
    @Param('deviceId', { schema: deviceIdSchema }) deviceId: string,
  ): Promise<void> {
    return this.devices.remove(caller.id, deviceId);
  }
}
