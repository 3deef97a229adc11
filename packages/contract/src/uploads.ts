import { z } from 'zod';
import { idSchema } from './fields';

export const IMAGE_LIMITS = { longestSide: 1600, bytes: 15 * 1024 * 1024, pixels: 60_000_000 } as const;

/** The answer to `POST /uploads`, whose multipart field is `file`. `url` is a path on the API. */
export const uploadedImageSchema = z.object({
  id: idSchema,
  url: z.string(),
  width: z.int(),
  height: z.int(),
});
export type UploadedImage = z.infer<typeof uploadedImageSchema>;
