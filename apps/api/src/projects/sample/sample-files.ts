import { plainText } from '@investor-network/contract/markdown';
import { SUMMARY_FORMAT } from '@investor-network/contract/project-card';

const SIDE = 192;
const GROUNDS = ['#1F4E5F', '#7A3E2B', '#2F5D3A', '#3B3A6B', '#8A6A1F'];

/** Whether a point, from -1 to 1 each way, is part of the mark: a ring, bars, a peak and a wave. */
const MARKS: ((x: number, y: number) => boolean)[] = [
  (x, y) => Math.abs(Math.hypot(x, y) - 0.45) < 0.13,
  (x, y) => Math.abs(x) < 0.55 && (x + 0.55) % 0.4 < 0.3 && y < 0.5 && y > -0.1 - 0.25 * Math.floor((x + 0.55) / 0.4),
  (x, y) => y < 0.45 && y > 1.8 * Math.abs(x) - 0.55,
  (x, y) => Math.abs(x) < 0.6 && Math.abs(Math.abs(y + 0.1 * Math.sin(7 * x)) - 0.2) < 0.09,
];

/** A white mark on a colour, as a PNG. */
export async function drawLogo(number: number): Promise<Buffer> {
  const { default: sharp } = await import('sharp');
  const isMark = MARKS[number % MARKS.length] ?? (() => false);
  const at = (pixel: number) => (2 * pixel) / SIDE - 1;
  const pixels = new Uint32Array(SIDE * SIDE).map((_, index) =>
    isMark(at(index % SIDE), at(Math.floor(index / SIDE))) ? 0xffffffff : 0,
  );
  return sharp(Buffer.from(pixels.buffer), { raw: { width: SIDE, height: SIDE, channels: 4 } })
    .flatten({ background: GROUNDS[number % GROUNDS.length] })
    .png()
    .toBuffer();
}

/** A PDF of one slide, in a font that every reader has. */
export function writeDeck({ title, summary }: { title: string; summary: string }): Buffer {
  const quoted = (line: string) => `(${line.replaceAll('’', "'").replace(/[()\\]/g, '\\$&')})`;
  const lines = plainText(summary, SUMMARY_FORMAT).match(/\S.{0,84}(?=\s|$)/g) ?? [];
  const slide = [
    `BT /F 32 Tf 30 TL 72 440 Td ${quoted(title)} Tj /F 19 Tf T*`,
    ...[...lines, '', 'A sample deck of an invented venture.'].map((line) => `${quoted(line)} '`),
    'ET',
  ].join('\n');
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 960 540] /Contents 4 0 R /Resources << /Font << /F 5 0 R >> >> >>',
    `<< /Length ${slide.length} >>\nstream\n${slide}\nendstream`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica /Encoding /WinAnsiEncoding >>',
  ];
  let body = '%PDF-1.4\n';
  let table = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    table += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  return Buffer.from(body + table + trailer, 'latin1');
}
