// Draws assets/icon.png and assets/mark.png: three linked members on a rising line.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const MARK = `
  <path d="M352 640 600 664 660 372Z" fill="none" stroke="#808B99" stroke-width="22" stroke-linejoin="round"/>
  <g stroke="#0B0B0C" stroke-width="20">
    <circle cx="352" cy="640" r="62" fill="#F2F2F2"/>
    <circle cx="600" cy="664" r="50" fill="#808B99"/>
    <circle cx="660" cy="372" r="84" fill="#C4A265"/>
  </g>`;

const draw = (name, viewBox) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="${viewBox}">${MARK}</svg>`,
    ),
  )
    .flatten({ background: '#0B0B0C' })
    .png({ palette: true })
    .toFile(fileURLToPath(new URL(`../assets/${name}.png`, import.meta.url)));

await draw('icon', '156 146 720 720');
// Android crops its icon to the middle two thirds, so this one has a wider margin.
await draw('mark', '4 -6 1024 1024');
