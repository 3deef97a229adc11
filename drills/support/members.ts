import { Agent } from 'node:https';
import { clientAt, newEmail, PASSWORD } from '../../apps/api/test/support/client';
import type { Deployment } from './deployment';
import { patiently } from './programs';

const PROFILE = {
  displayName: 'Drill Member',
  role: 'investor',
  industries: ['energy'],
  regions: ['europe'],
  goals: ['invest'],
};

let visitors = 0;

/** Connects from a loopback address that no other visitor has: `request.agent(newVisitor())`. */
export const newVisitor = () => new Agent({ localAddress: `127.0.1.${++visitors}` });

/** Signs up through the proxy, and confirms the address with the link in the mail. */
export async function newMember({ url, smtp }: Deployment) {
  const email = newEmail();
  const register = clientAt(url).post('/auth/register', { email, password: PASSWORD });
  const { body: tokens } = await register.agent(newVisitor()).expect(201);
  const client = clientAt(url, tokens.accessToken);
  const { body: me } = await client.patch('/me', PROFILE).expect(200);

  const [, mailedToken] = await patiently(() =>
    smtp.mails.find(({ to }) => to === email).raw.match(/\/app\/confirm-email\?token=([\w-]+)/),
  );
  await client.post('/auth/confirmation/redeem', { token: mailedToken }).expect(204);
  return { ...client, ...tokens, id: me.id, email, mailedToken };
}
