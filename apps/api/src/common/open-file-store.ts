import { z } from 'zod';
import { DiskFileStore, type FileStore } from './file-store';
import { OperatorError } from './operator-error';
import { S3FileStore } from './s3-file-store';
import { addressSetting, type Settings } from './settings';

const storageSettings = z.object({
  S3_URL: addressSetting
    .refine(
      (url) => /^\/[a-z0-9][a-z0-9.-]{1,61}[a-z0-9]\/?$/.test(URL.parse(url)?.pathname ?? ''),
      'must end in the bucket, as in https://storage.example/uploads',
    )
    .optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY: z.string().optional(),
  S3_SECRET_KEY: z.string().optional(),
});

export function openFileStore(settings: Settings): FileStore {
  const {
    S3_URL: url,
    S3_REGION,
    S3_ACCESS_KEY: accessKey,
    S3_SECRET_KEY: secretKey,
  } = settings.read(storageSettings);
  if (url && accessKey && secretKey) return new S3FileStore({ url, region: S3_REGION, accessKey, secretKey });
  if (url || accessKey || secretKey)
    throw new OperatorError('Bad setting: S3_URL, S3_ACCESS_KEY and S3_SECRET_KEY are set together.');
  return new DiskFileStore(settings.paths.files);
}
