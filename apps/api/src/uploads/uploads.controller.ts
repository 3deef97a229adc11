import { IMAGE_LIMITS, uploadedImageSchema, type UploadedImage } from '@investor-network/contract/uploads';
import { Controller, Get, Post, Res, StreamableFile, UploadedFile, UseInterceptors } from '@nestjs/common';
import { FileInterceptor } from '@nestjs/platform-express';
import { ApiBody, ApiConsumes } from '@nestjs/swagger';
import type { Response } from 'express';
import { CurrentCaller, IdParam, Public, Returns, type Caller } from '../common/access';
import { HOUR } from '../common/clock';
import { invalid } from '../common/errors';
import { RateLimit } from '../common/rate-limits';
import { UploadsService } from './uploads.service';

@Controller('uploads')
export class UploadsController {
  constructor(private readonly uploads: UploadsService) {}

  @Post()
  @RateLimit({ limit: 120, per: HOUR })
  @UseInterceptors(FileInterceptor('file', { limits: { fileSize: IMAGE_LIMITS.bytes, files: 1, fields: 4 } }))
  @ApiConsumes('multipart/form-data')
  @ApiBody({ schema: { type: 'object', properties: { file: { type: 'string', format: 'binary' } } } })
  @Returns(uploadedImageSchema, 201)
  upload(
    @CurrentCaller() caller: Caller,
    @UploadedFile() file: Express.Multer.File | undefined,
  ): Promise<UploadedImage> {
    if (!file) throw invalid('Send the image as the multipart field "file"', 'file');
    return this.uploads.store(caller.id, file.buffer);
  }

  /** Public because an image tag cannot send a token. The id cannot be guessed. */
  @Get(':id')
  @Public()
  async read(@IdParam() id: string, @Res({ passthrough: true }) response: Response): Promise<StreamableFile> {
    const file = await this.uploads.read(id);
    response.once('close', () => file.destroy());
    response.setHeader('Cache-Control', 'private, max-age=604800, immutable');
    response.setHeader('Cross-Origin-Resource-Policy', 'cross-origin');
    return new StreamableFile(file, { type: 'image/jpeg' });
  }
}
