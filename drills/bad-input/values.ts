import { crc32, deflateSync } from 'node:zlib';
import sharp from 'sharp';

const NOBODY = '00000000-0000-4000-8000-000000000000';

/** For a path, a query or a JSON string. */
export const BAD_TEXTS = [
  '',
  ' \n\t',
  'a\0b',
  '\ufeff\u202e\u200b',
  "'; DROP TABLE members; --",
  '<script>%s${x}{{y}}\\',
  '%_\\ & | ! ( :*',
  '../../etc/passwd',
  '__proto__',
  '👩‍👩‍👧'.repeat(9),
  'İ'.repeat(30),
  'x'.repeat(6000),
  '-1',
  '1e400',
  '99999999999999999999',
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59.999999999Z',
  NOBODY,
  // Forged cursors and markers, near the shapes that real ones have.
  `99999999999999_${NOBODY}`,
  `0_${NOBODY}`,
  `1e9_${NOBODY}`,
  `9999999999999999999999_${NOBODY}`,
  '99999999999999999999:1:',
  Buffer.from('{"id":{"$gt":""}}').toString('base64url'),
];

/** As JSON source, because some cannot be written as values. */
export const BAD_JSON = [
  ...[...BAD_TEXTS, '\ud800', 'a\udc00', 'x'.repeat(400_000)].map((text) => JSON.stringify(text)),
  ...['null', 'true', '0', '-1', '0.5', '2147483648', '9007199254740993', '1e308', '1e999', '-1e999'],
  ...['[]', '[[]]', '[null]', '{}', '{"length":1e9}', '{"__proto__":{"isModerator":true}}', '{"\\u0000":1}'],
  JSON.stringify(Array(30_000).fill('energy')),
  '['.repeat(50_000) + ']'.repeat(50_000),
];

/** Whole bodies, with the headers that they are sent under. */
export const BAD_BODIES = [
  ...['{', '{"a":', '\ufeff{}', 'null', '[]', '"text"', `{"a":"${'x'.repeat(2_000_000)}"}`].map((body) => ({
    body,
  })),
  { body: '{"a":'.repeat(40_000) + '1' + '}'.repeat(40_000) },
  { body: Buffer.from([0x7b, 0x22, 0xff, 0xfe, 0x22, 0x3a, 0x31, 0x7d]) },
  { body: undefined },
  { body: 'a=1', 'content-type': 'application/x-www-form-urlencoded' },
  { body: '{}', 'content-type': 'application/json; charset=klingon' },
  { body: '{}', 'content-encoding': 'gzip' },
  { body: deflateSync(`{"a":"${'x'.repeat(100_000_000)}"}`), 'content-encoding': 'deflate' },
  { body: '--x\r\nbroken', 'content-type': 'multipart/form-data; boundary=x' },
  { body: 'no boundary', 'content-type': 'multipart/form-data' },
];

/** A small PNG whose header claims the given size. */
async function claiming(side: number) {
  const png = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
    .png()
    .toBuffer();
  png.writeUInt32BE(side, 16);
  png.writeUInt32BE(side, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

const blank = (side: number) =>
  sharp({ create: { width: side, height: side, channels: 3, background: 'white' } });
const entities = Array.from({ length: 12 }, (_, n) => `<!ENTITY e${n + 1} "${`&e${n};`.repeat(10)}">`).join(
  '',
);

export const BAD_FILES = [
  Buffer.alloc(0),
  Buffer.alloc(40 * 2 ** 20),
  await claiming(2 ** 30),
  await claiming(7000),
  // Real bombs: one just within the limit of pixels, one past it.
  await blank(7700).png().toBuffer(),
  await blank(12_000).png().toBuffer(),
  (await blank(500).jpeg().toBuffer()).subarray(0, 400),
  Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="99999" height="99999"/>'),
  Buffer.from(
    `<!DOCTYPE opml [<!ENTITY e0 "ha">${entities}]><opml><body><outline text="&e12;"/></body></opml>`,
  ),
  Buffer.from(`<opml><body>${'<outline>'.repeat(50_000)}`),
];
