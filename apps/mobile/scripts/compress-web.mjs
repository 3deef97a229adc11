// Stores the web build's scripts compressed. Brotli's best level takes seconds, too long to do on request.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';

const folder = 'dist/_expo/static/js/web';

for (const name of readdirSync(folder).filter((name) => name.endsWith('.js'))) {
  writeFileSync(join(folder, `${name}.br`), brotliCompressSync(readFileSync(join(folder, name))));
}
