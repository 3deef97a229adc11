import { randomUUID } from 'node:crypto';
import { AccountDeletion } from '../../src/account/account-deletion';
import { Reportables } from '../../src/reports/reportables';

export const FIELDS = {
  title: 'Tidal pumps for salt farms',
  summary: 'Pumps that fill the pans on the rising tide, with no diesel.',
  industry: 'energy',
  region: 'europe',
  stage: 'mvp',
  needs: ['investor'],
  amountSought: 750_000,
  currency: 'EUR',
};

export const bodyOf = async (request, status = 200) => (await request.expect(status)).body;

export const draft = (member, fields = {}) => bodyOf(member.post('/projects', { ...FIELDS, ...fields }), 201);
export const read = (member, { id }) => bodyOf(member.get(`/projects/${id}`));
export const publish = (member, { id }) => member.post(`/projects/${id}/publish`);
export const listFree = async (member, fields?) => bodyOf(publish(member, await draft(member, fields)));

export const receipt = (project?, storeTransactionId = randomUUID()) => ({
  store: 'local',
  productId: 'listing',
  storeTransactionId,
  projectId: project?.id,
});
export const pay = (member, project?) => bodyOf(member.post('/purchases', receipt(project)), 201);
export const payLater = (member, project?) =>
  bodyOf(member.post('/purchases', receipt(project, `pending-${randomUUID()}`)), 201);
export const settle = (member, { id }, outcome) =>
  bodyOf(member.post(`/purchases/${id}/settle`, { outcome }));

export async function listPaid(member, fields?) {
  const project = await draft(member, fields);
  await pay(member, project);
  return read(member, project);
}

export const idsAt = async (member, path) => (await bodyOf(member.get(path))).items.map(({ id }) => id);
export const lengthOf = ({ publishedAt, expiresAt }) => Date.parse(expiresAt) - Date.parse(publishedAt);

export const removeAsModerator = (api, { id }) =>
  api.service(Reportables).of('project').remove(id, 'Misleading figures');

export const deleteAccount = (api, { id }, erasePosts = false) =>
  api.service(AccountDeletion).erase(id, erasePosts);

export const edit = async (member, project, fields) =>
  member.patch(`/projects/${project.id}`, { revision: (await read(member, project)).revision, ...fields });

/** Every optional field but the pictures. */
export const DETAILS = {
  oneLiner: 'The tide does the pumping.',
  sector: 'utilities',
  country: 'PT',
  website: 'https://tidal.example/',
  links: ['https://video.example/pumps', 'https://code.example/tidal'],
  traction: [
    { value: '€14K', label: 'Sales a month' },
    { value: '2', label: 'Paid pilots' },
  ],
  team: [{ name: 'Rui Matos', role: 'Built harbour locks' }],
  instrument: 'convertible-note',
  minimumTicket: 26_000,
  amountCommitted: 310_000,
};

export const pdfOf = (words: string, bytes = 0) => Buffer.from(`%PDF-1.7\n${words}\n%%EOF\n`.padEnd(bytes));
export const sendDeck = (member, { id }, content = pdfOf('The plan'), name = 'Deck.pdf') =>
  member.put(`/projects/${id}/deck`).attach('file', content, name);
export const getDeck = (member, { id }) => member.get(`/projects/${id}/deck`);
