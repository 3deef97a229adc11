import { IMAGE_LIMITS, uploadRoutes } from '@investor-network/contract/uploads';
import { Controller, Res, StreamableFile, UploadedFile, UseInterceptors } from '@nestjs/common';
import { FileInterceptor } from '@nestjs/platform-express';
import type { Response } from 'express';
import { HOUR } from '../common/clock';
import { invalid } from '../common/errors';
import { RateLimit } from '../common/rate-limits';
import { Route, type Input } from '../common/route';
import { UploadsService } from './uploads.service';

@Controller()
export class UploadsController {
  constructor(private readonly uploads: UploadsService) {}

  @Route(uploadRoutes.upload)
  @RateLimit({ limit: 120, per: HOUR })
  @UseInterceptors(FileInterceptor('file', { limits: { fileSize: IMAGE_LIMITS.bytes, files: 1, fields: 4 } }))
  upload(
    { caller }: Input<typeof uploadRoutes.upload>,
    @UploadedFile() file: Express.Multer.File | undefined,
  ) {
    if (!file) throw invalid('Send the image as the multipart field "file"', 'file');
    return this.uploads.store(caller.id, file.buffer);
  }

  @Route(uploadRoutes.read)
  async read({ params }: Input<typeof uploadRoutes.read>, @Res({ passthrough: true }) response: Response) {
    const file = await this.uploads.read(params.id);
    response.once('close', () => file.destroy());
    response.setHeader('Cache-Control', 'private, max-age=604800, immutable');
    response.setHeader('Cross-Origin-Resource-Policy', 'cross-origin');
    return new StreamableFile(file, { type: 'image/jpeg' });
  }
}
