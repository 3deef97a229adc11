import express from 'express';
import { afterAll, expect, test } from 'vitest';
import { upload } from '../posts/writing';
import { getDeck, listFree, pdfOf, sendDeck } from '../projects/founders';
import { serve } from '../support/loopback';
import { useTestApi } from '../support/test-api';

// Just enough of S3 for the real client to store, read and delete. It checks no signature.
const objects = new Map<string, Buffer>();
const bucket = await serve(
  express()
    .put('/uploads/*key', express.raw({ type: () => true }), ({ path, body }, response) => {
      objects.set(path, body);
      response.end();
    })
    .get('/uploads/*key', ({ path }, response) => {
      if (objects.has(path)) response.send(objects.get(path));
      else response.status(404).type('xml').send('<Error><Code>NoSuchKey</Code></Error>');
    })
    .delete('/uploads/*key', ({ path }, response) => {
      objects.delete(path);
      response.status(204).end();
    }),
);
afterAll(bucket.close);

const api = useTestApi({ S3_URL: `${bucket.url}/uploads`, S3_ACCESS_KEY: 'key', S3_SECRET_KEY: 'secret' });

test('a picture and a deck go to the bucket, come back whole, and leave with their project', async () => {
  const [owner, deck] = [await api.signUp(), pdfOf('The plan')];
  const logo = await upload(owner);
  const project = await listFree(owner, { logoId: logo.id, isPublic: true });
  await sendDeck(owner, project, deck).expect(200);
  expect(objects.size).toBe(2);

  const { body: picture } = await api.stranger.get(logo.url).expect(200);
  expect(picture).toEqual(objects.get(`/uploads/images/${logo.id}.jpg`));
  expect((await getDeck(owner, project).expect(200)).body).toEqual(deck);
  // Drawing the card decodes the stored logo.
  await api.stranger.get(`/p/${project.id}/card.jpg`).expect(200);

  await owner.delete(`/projects/${project.id}`).expect(204);
  await api.settle();
  expect(objects.size).toBe(0);
  await api.stranger.get(logo.url).expect(404);
});
