import { uploadRoutes } from '@investor-network/contract/uploads';
import { Controller, Res, StreamableFile } from '@nestjs/common';
import type { Response } from 'express';
import { HOUR } from '../common/clock';
import { RateLimit } from '../common/rate-limits';
import { Route, type Input } from '../common/route';
import { UploadsService } from './uploads.service';

@Controller()
export class UploadsController {
  constructor(private readonly uploads: UploadsService) {}

  @Route(uploadRoutes.upload)
  @RateLimit({ limit: 120, per: HOUR })
  upload({ caller, file }: Input<typeof uploadRoutes.upload>) {
    return this.uploads.store(caller.id, file.path);
  }

  @Route(uploadRoutes.read)
  async read(
    { params, query }: Input<typeof uploadRoutes.read>,
    @Res({ passthrough: true }) response: Response,
  ) {
    const file = await this.uploads.serve(params.id, query.key);
    response.once('close', () => file.destroy());
    response.setHeader('Cache-Control', 'private, max-age=604800, immutable');
    response.setHeader('Cross-Origin-Resource-Policy', 'cross-origin');
    return new StreamableFile(file, { type: 'image/jpeg' });
  }
}
