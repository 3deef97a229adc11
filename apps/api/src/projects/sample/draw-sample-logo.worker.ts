import sharp from 'sharp';

/** Drawn larger than it is stored, which smooths its edges. */
const SIDE = 576;
const GROUNDS = ['#1F4E5F', '#7A3E2B', '#2F5D3A', '#3B3A6B', '#8A6A1F'];

/** Whether a point, from -1 to 1 each way, is part of the mark: a ring, bars, a peak and a wave. */
const MARKS: ((x: number, y: number) => boolean)[] = [
  (x, y) => Math.abs(Math.hypot(x, y) - 0.45) < 0.13,
  (x, y) =>
    Math.abs(x) < 0.55 && (x + 0.55) % 0.4 < 0.3 && y < 0.5 && y > -0.1 - 0.25 * Math.floor((x + 0.55) / 0.4),
  (x, y) => y < 0.45 && y > 1.8 * Math.abs(x) - 0.55,
  (x, y) => Math.abs(x) < 0.6 && Math.abs(Math.abs(y + 0.1 * Math.sin(7 * x)) - 0.2) < 0.09,
];

/** A white mark on a colour, as a PNG. */
export default function drawSampleLogo(number: number): Promise<Buffer> {
  const isMark = MARKS[number % MARKS.length] ?? (() => false);
  const at = (pixel: number) => (2 * pixel) / SIDE - 1;
  const pixels = new Uint32Array(SIDE * SIDE).map((_, index) =>
    isMark(at(index % SIDE), at(Math.floor(index / SIDE))) ? 0xffffffff : 0,
  );
  return sharp(Buffer.from(pixels.buffer), { raw: { width: SIDE, height: SIDE, channels: 4 } })
    .resize(SIDE / 3)
    .flatten({ background: GROUNDS[number % GROUNDS.length] })
    .png()
    .toBuffer();
}
