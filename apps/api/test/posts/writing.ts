import sharp from 'sharp';

export const write = async (member, fields = {}) =>
  (
    await member
      .post('/posts', { body: 'Storage is getting cheaper.', industry: 'energy', ...fields })
      .expect(201)
  ).body;

export const comment = async (member, post, fields = {}) =>
  (await member.post(`/posts/${post.id}/comments`, { body: 'Not in Poland.', ...fields }).expect(201)).body;

export const read = async (member, path) => (await member.get(path).expect(200)).body;

export const itemsOf = async (member, path) => (await read(member, path)).items;

export const idsOf = (items) => items.map(({ id }) => id);

export async function upload(member) {
  const picture = await sharp({ create: { width: 40, height: 30, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();
  return (await member.post('/uploads').attach('file', picture, 'photo.jpg').expect(201)).body;
}
