const [WIDTH, HEIGHT, MARGIN] = [1400, 700, 70];

const box = (width: number, height: number, background: string) => ({
  create: { width: Math.round(width), height: Math.round(height), channels: 3 as const, background },
});

/** A bar chart as a PNG. It has no lettering, since a server may have no fonts. */
export async function drawChart(values: number[]): Promise<Buffer> {
  const { default: sharp } = await import('sharp');
  const [highest, lowest] = [Math.max(...values), Math.min(0, ...values)];
  const scale = (HEIGHT - 2 * MARGIN) / (highest - lowest);
  const step = (WIDTH - 2 * MARGIN) / values.length;
  const bars = values.map((value, index) => ({
    input: box(0.7 * step, Math.abs(value) * scale, value < 0 || value === highest ? '#C4A265' : '#808B99'),
    left: Math.round(MARGIN + (index + 0.15) * step),
    top: Math.round(MARGIN + (highest - Math.max(value, 0)) * scale),
  }));
  return sharp(box(WIDTH, HEIGHT, '#17171A'))
    .composite(bars)
    .png()
    .toBuffer();
}
