import { plainText } from '@investor-network/contract/markdown';
import { SUMMARY_FORMAT } from '@investor-network/contract/project-card';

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
