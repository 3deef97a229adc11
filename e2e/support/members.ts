import { randomUUID } from 'node:crypto';

export const PASSWORD = 'a long test password';

export const newEmail = () => `member-${randomUUID().slice(0, 8)}@example.com`;

/** Calls the API. Resolves to the answer's body, and throws on a refusal. */
export function apiClient(server, accessToken?) {
  const call = (method) => async (path, body?) => {
    const response = await fetch(server.url + path, {
      method,
      headers: {
        ...(body && { 'content-type': 'application/json' }),
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
      },
      body: body && JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
    return text ? JSON.parse(text) : undefined;
  };
  return {
    get: call('GET'),
    post: call('POST'),
    put: call('PUT'),
    patch: call('PATCH'),
    delete: call('DELETE'),
  };
}

/** Registers and onboards a member through the API. Any profile field can be given, and `isModerator`. */
export async function createMember(server, { isModerator = false, ...profile } = {}) {
  const email = newEmail();
  const { accessToken } = await apiClient(server).post('/auth/register', { email, password: PASSWORD });
  if (isModerator) await server.sql('UPDATE members SET is_moderator = true WHERE email = $1', [email]);
  const api = apiClient(server, accessToken);
  const me = await api.patch('/me', {
    displayName: 'Ada Lindqvist',
    role: 'investor',
    industries: ['energy'],
    regions: ['europe'],
    goals: ['invest'],
    ...profile,
  });
  return { ...me, password: PASSWORD, accessToken, api };
}

/** Gives the page's browser a sign-in of its own, and opens a screen by its link. */
export async function openSignedIn(server, page, { id, email, password }, path = '/') {
  const tokens = await apiClient(server).post('/auth/login', { email, password });
  await page.goto(`${server.url}/health`);
  await page.evaluate(
    (stored) => localStorage.setItem('sign-in', stored),
    JSON.stringify({ ...tokens, memberId: id, server: server.url }),
  );
  await page.goto(`${server.url}/app${path}`);
}
