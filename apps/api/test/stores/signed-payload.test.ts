import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { openSignedPayload } from '../../src/billing/stores/apple/signed-payload';
import { makeRoot, makeSigner } from './support/certificates';

const root = makeRoot();
const stranger = makeRoot();
const open = (jws, trusted = root) => openSignedPayload(jws, [makeRoot().certificate, trusted.certificate]);
const ended = { to: new Date('2021-01-01') };

describe('a payload signed by the App Store', () => {
  it('opens under any root that we hold', async () => {
    expect(await open(await makeSigner(root)({ word: 'paid' }))).toMatchObject({ word: 'paid' });
  });

  it('opens after its certificate has ended, if it was signed before', async () => {
    const signedDate = Date.parse('2020-06-01');
    expect(await open(await makeSigner(root, { leaf: ended })({ signedDate }))).toEqual({ signedDate });
  });

  it.each([
    ['another root of the same name', makeSigner(stranger), /trusted root/],
    ['our root shown on top of another chain', makeSigner(stranger, { shownRoot: root }), /trusted root/],
    [
      'a leaf that the intermediate did not sign',
      makeSigner(root, { leaf: { issuer: makeRoot({ subject: 'Test Developer Relations' }) } }),
      /trusted root/,
    ],
    [
      'an intermediate that is no authority',
      makeSigner(root, { intermediate: { ca: false } }),
      /trusted root/,
    ],
    [
      'a leaf for another purpose',
      makeSigner(root, { leaf: { marker: '1.2.840.113635.100.6.1.2' } }),
      /not those/,
    ],
    ['an unmarked intermediate', makeSigner(root, { intermediate: { marker: null } }), /not those/],
    ['an ended leaf', makeSigner(root, { leaf: ended }), /not valid/],
    ['an ended intermediate', makeSigner(root, { intermediate: ended }), /not valid/],
    ['a leaf that has not begun', makeSigner(root, { leaf: { from: new Date('2089-01-01') } }), /not valid/],
    ['a key that is not the leaf’s', makeSigner(root, { key: stranger.privateKey }), /signature/],
    ['a short chain', makeSigner(root, { chainLength: 2 }), /x5c/],
  ])('is refused with %s', async (_, sign, reason) => {
    await expect(open(await sign({}))).rejects.toThrow(reason);
  });

  it('is refused under an ended root', async () => {
    const old = makeRoot(ended);
    await expect(open(await makeSigner(old)({}), old)).rejects.toThrow(/not valid/);
  });

  it('is refused when any signed character changes', async () => {
    const jws = await makeSigner(root)({ productId: 'listing' });
    await fc.assert(
      fc.asyncProperty(fc.nat(jws.lastIndexOf('.')), async (at) => {
        const changed = jws.slice(0, at) + (jws[at] === 'A' ? 'B' : 'A') + jws.slice(at + 1);
        await expect(open(changed)).rejects.toThrow();
      }),
      { seed: 7, numRuns: 100 },
    );
  });
});
