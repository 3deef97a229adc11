const PROJECT = {
  title: 'Tidal kites for island grids',
  summary: 'Underwater kites that replace diesel generators.',
  industry: 'energy',
  region: 'europe',
  stage: 'mvp',
  needs: ['investor'],
};

/** A member whose free listing is spent, with a draft and an intent to pay for it in `store`. */
export async function newBuyer(api, store: string, profile?) {
  const member = await api.signUp(profile);
  await api.sql('UPDATE members SET free_slot_used = true, email_confirmed_at = now() WHERE id = $1', [
    member.id,
  ]);
  const { id: projectId } = (await member.post('/projects', PROJECT).expect(201)).body;
  const intend = async (order) => (await member.post('/purchases/intents', order).expect(201)).body.id;
  return {
    ...member,
    projectId,
    intentId: await intend({ productId: 'listing', projectId }),
    intendPremium: () => intend({ productId: 'premium_monthly' }),
    send: (storeTransactionId, productId = 'listing') =>
      member.post('/purchases', { store, productId, storeTransactionId }),
    project: async () => (await member.get(`/projects/${projectId}`)).body,
    me: async () => (await member.get('/me')).body,
    purchases: async () => (await member.get('/purchases')).body.items,
  };
}

/** Lets time pass, and the server ask the stores about whatever has come due. */
export function wait(api, milliseconds: number) {
  api.travel(milliseconds);
  return api.runJob('stores.ask-due');
}
