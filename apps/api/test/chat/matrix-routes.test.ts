import fc from 'fast-check';
import { expect, it } from 'vitest';
import { ApiError } from '../../src/common/errors';
import { toCall, toRequest } from '../../src/chat/messaging/matrix-routes';

it.each([
  ['POST', '/createRoom'],
  ['POST', '/register'],
  ['POST', '/account/deactivate'],
  ['DELETE', '/devices/ABC'],
  ['POST', '/rooms/!a:b/invite'],
  ['POST', '/sync'],
  ['GET', '/sync/'],
  ['GET', '/sync?user_id=@other:b'],
  ['GET', '/../../../_synapse/admin/v2/users'],
])('refuses %s %s', (method, path) => {
  expect(() => toCall({ method, path })).toThrow('is not a request that a device may make');
});

it('passes on only listed values, and no path that leads elsewhere', () => {
  const odd = fc.constantFrom(
    '..',
    '.',
    '%2e%2e',
    '%2F',
    '%',
    '?a=',
    '#',
    '\\',
    '',
    'a',
    '1',
    '!r:s',
    '@u:s',
  );
  const segment = fc.array(odd, { minLength: 1, maxLength: 2 }).map((parts) => parts.join(''));
  const request = fc
    .tuple(segment, segment)
    .chain(([one, two]) =>
      fc.constantFrom(
        ['GET', `/rooms/${one}/messages`],
        ['GET', `/room_keys/keys/!r:s/${two}`],
        ['GET', `/room_keys/version/${one}`],
        ['GET', `/user/${one}/account_data/m.secret_storage.key.${two}`],
        ['PUT', `/sendToDevice/m.room.encrypted/${two}`],
      ),
    );
  const query = {
    version: '1',
    user_id: '@other:s',
    device_id: 'OTHER',
    access_token: 'x',
    timeout: '60000',
  };
  let accepted = 0;
  fc.assert(
    fc.property(request, ([method, path]) => {
      let written;
      try {
        written = toRequest(toCall({ method, path, query, body: { messages: {} } }));
      } catch (error) {
        return void expect(error).toBeInstanceOf(ApiError);
      }
      accepted += 1;
      expect(new URL(written.path, 'http://127.0.0.1').pathname).toBe(written.path);
      expect(written.path.split('/')).toHaveLength(path.split('/').length);
      expect(['version', 'limit']).toEqual(expect.arrayContaining(Object.keys(written.query)));
    }),
    { seed: 6, numRuns: 1000 },
  );
  expect(accepted).toBeGreaterThan(50);
});
