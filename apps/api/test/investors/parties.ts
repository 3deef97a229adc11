import { bodyOf, listFree } from '../projects/founders';

export const reportOf = (founder, { id }) => bodyOf(founder.get(`/projects/${id}/report`));
export const namedIn = async (founder, project) =>
  (await reportOf(founder, project)).people.map(({ member }) => member.id);
export const showInterest = (member, { id }, body?) => member.put(`/projects/${id}/interest`, body);
export const pass = (member, { id }, reason?) => member.put(`/projects/${id}/pass`, { reason });
export const shortlist = (member, { id }, body = {}) => member.put(`/shortlist/${id}`, body);
export const invest = (member, criteria) => bodyOf(member.put('/me/criteria', criteria));

export const signUpMany = (api, count, profile?) =>
  Promise.all(Array.from({ length: count }, () => api.signUp(profile)));

export async function listed(api, fields?, profile?) {
  const founder = await api.signUp({ role: 'founder', ...profile });
  return { founder, project: await listFree(founder, fields) };
}

export async function noticesOf(api, member, kind) {
  await api.settle();
  return (await bodyOf(member.get('/notices'))).items.filter((notice) => notice.kind === kind);
}

export const addDeck = (founder, { id }) =>
  founder
    .put(`/projects/${id}/deck`)
    .attach('file', Buffer.from('%PDF-1.4\n1 0 obj\n<<>>\nendobj\ntrailer\n<<>>\n%%EOF\n'), 'deck.pdf')
    .expect(200);
