import { expect, test } from 'vitest';
import { useTestApi } from '../support/test-api';

const api = useTestApi({ DATABASE_URL: 'memory' });

test('an error that quotes a panic does not stop the embedded database', async () => {
  const line = '2027-01-01 00:00:00.000 GMT [42] PANIC:  forged';
  for (const text of [line, `\n${line}`, `\r${line}`])
    await expect(api.sql('SELECT $1::int', [text])).rejects.toThrow('invalid input syntax');
  await api.stranger.get('/health').expect(200);
});
