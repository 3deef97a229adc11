import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { fromBase64, toBase64 } from '../src/base64';
import { readContent } from '../src/content';

const seeded = { seed: 7, numRuns: 300 };

describe('a sender’s content', () => {
  it('is read without throwing, whatever its fields hold', () => {
    const anything = fc.jsonValue({ maxDepth: 2 });
    const content = fc.record(
      {
        msgtype: fc.oneof(fc.constantFrom('m.text', 'm.image', 'm.file', 'constructor'), anything),
        body: fc.oneof(fc.string(), anything),
        file: fc.oneof(fc.record({ url: anything }), anything),
        info: fc.record({ mimetype: anything, size: anything }),
        'org.investornetwork.subject': anything,
      },
      { requiredKeys: [] },
    );
    fc.assert(
      fc.property(content, (raw) => {
        const { content: read } = readContent(raw);
        if (read.type === 'text') expect(read).toEqual({ type: 'text', text: raw.body });
        else if (read.type === 'file') expect(read.file.mimeType).toBeTypeOf('string');
        else expect(read).toEqual({ type: 'unsupported' });
      }),
      seeded,
    );
  });

  it('names no subject by an id that would lead elsewhere, and no file outside the messaging server', () => {
    const subject = { kind: 'deal', id: '../settings', title: 'Deal' };
    expect(readContent({ msgtype: 'm.text', body: 'Hi', 'org.investornetwork.subject': subject })).toEqual({
      content: { type: 'text', text: 'Hi' },
    });
    expect(
      readContent({ msgtype: 'm.image', body: 'a.png', file: { url: 'https://files.example/a' } }),
    ).toEqual({
      content: { type: 'unsupported' },
    });
  });
});

it('writes base64 as Node does, across its chunks', () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 20_000, size: 'max' }), (bytes) => {
      expect(toBase64(bytes)).toBe(Buffer.from(bytes).toString('base64'));
      expect(Buffer.from(bytes).equals(fromBase64(toBase64(bytes)))).toBe(true);
    }),
    { ...seeded, numRuns: 20 },
  );
});
