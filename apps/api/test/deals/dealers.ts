import { readAll } from '../support/pages';

export const DEAL = {
  type: 'listing',
  title: 'Rooftop solar portfolio',
  description: 'Thirty-eight warehouses, all let.',
  industry: 'energy',
  region: 'europe',
  askAmount: 4_200_000,
  currency: 'EUR',
};

export const submit = async (poster, fields = {}) =>
  (await poster.post('/deals', { ...DEAL, ...fields }).expect(201)).body;

export const approve = (moderator, { id, revision }) =>
  moderator.post(`/moderation/deals/${id}/approve`, { revision });

export const reject = (moderator, { id, revision }, reason = 'No accounts were given') =>
  moderator.post(`/moderation/deals/${id}/reject`, { revision, reason });

export async function listDeal(poster, moderator, fields = {}) {
  const deal = await submit(poster, fields);
  await approve(moderator, deal).expect(204);
  return deal;
}

export const idsIn = async (member, path: string) => (await readAll(member, path)).map(({ id }) => id);
