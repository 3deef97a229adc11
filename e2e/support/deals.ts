export const DEAL = {
  type: 'listing',
  description: 'Audited accounts are ready.',
  industry: 'energy',
  region: 'europe',
};

export async function listDeal(poster, moderator, fields) {
  const deal = await poster.api.post('/deals', { ...DEAL, ...fields });
  await moderator.api.post(`/moderation/deals/${deal.id}/approve`, { revision: deal.revision });
  return deal;
}

export const sheetButton = (page, name) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true });
