import { z } from 'zod';
import { idSchema } from './fields';
import { route } from './route';

export const IMAGE_LIMITS = { longestSide: 1600, bytes: 15 * 1024 * 1024, pixels: 60_000_000 } as const;

/** `url` is a path on the API. */
export const uploadedImageSchema = z.object({
  id: idSchema,
  url: z.string(),
  width: z.int(),
  height: z.int(),
});
export type UploadedImage = z.infer<typeof uploadedImageSchema>;

export const uploadPath = (id: string) => `/uploads/${id}`;

/** An ended listing's pictures open only with its `pictureKey`. */
export const keyedUploadPath = (id: string, key?: string) => uploadPath(id) + (key ? `?key=${key}` : '');

export const uploadRoutes = {
  upload: route({
    method: 'POST',
    path: '/uploads',
    upload: { noun: 'image', maxBytes: IMAGE_LIMITS.bytes },
    answer: uploadedImageSchema,
    status: 201,
  }),
  /** Public because an image tag cannot send a token. The id cannot be guessed. */
  read: route({
    method: 'GET',
    path: '/uploads/:id',
    access: 'public',
    query: z.object({ key: z.string().optional() }),
    produces: 'image/jpeg',
  }),
};
