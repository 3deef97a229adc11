import { Client } from 'minio';
import { freePort } from '../../apps/api/test/support/loopback';
import { secret } from '../../interop/support/synapse';
import { newFolder, startProgram } from './programs';

/** An S3 server on loopback, with no bucket yet. */
export async function startSeaweedFs() {
  const cwd = newFolder();
  const ports = {};
  for (const part of ['master', 'volume', 'filer', 's3'])
    for (const flag of ['port', 'port.grpc']) ports[`${part}.${flag}`] = await freePort();
  const flags = {
    ...ports,
    dir: cwd,
    ip: '127.0.0.1',
    s3: true,
    's3.port.iceberg': 0,
    'master.telemetry': false,
    'master.volumeSizeLimitMB': 64,
    'volume.max': 50,
    'filer.localSocket': `${cwd}/filer.sock`,
    's3.localSocket': `${cwd}/s3.sock`,
  };
  const [port, accessKey, secretKey] = [ports['s3.port'], 'network', secret()];
  const client = new Client({ endPoint: '127.0.0.1', port, useSSL: false, accessKey, secretKey });
  await startProgram(
    ['weed', 'server', ...Object.entries(flags).map(([name, value]) => `-${name}=${value}`)],
    { cwd, env: { AWS_ACCESS_KEY_ID: accessKey, AWS_SECRET_ACCESS_KEY: secretKey } },
    () => client.listBuckets(),
  );
  return {
    /** Gives the API's settings for it. */
    async createBucket(name: string) {
      await client.makeBucket(name);
      return {
        S3_URL: `http://127.0.0.1:${port}/${name}`,
        S3_ACCESS_KEY: accessKey,
        S3_SECRET_KEY: secretKey,
      };
    },
    keysIn: async (bucket: string) =>
      (await client.listObjectsV2(bucket, '', true).toArray()).map(({ name }) => name),
  };
}
