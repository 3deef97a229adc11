const { createHash } = require('node:crypto');
const { existsSync, mkdirSync, readFileSync, writeFileSync } = require('node:fs');
const { dirname, join } = require('node:path');
const { gzipSync } = require('node:zlib');
const { buildSync } = require('esbuild');

const PAGE = join(__dirname, 'dist', 'engine.html');

/** Writes the engine as one HTML file whose policy lets it reach no network. */
module.exports = function buildPage() {
  const { outputFiles } = buildSync({
    entryPoints: [join(__dirname, 'src', 'page.ts')],
    bundle: true,
    minify: true,
    format: 'esm',
    target: ['safari16.4', 'chrome103'],
    write: false,
  });
  const script = outputFiles[0].text;
  const wasmFolder = join(dirname(require.resolve('@matrix-org/matrix-sdk-crypto-wasm')), 'pkg');
  const wasm = gzipSync(readFileSync(join(wasmFolder, 'matrix_sdk_crypto_wasm_bg.wasm')));
  const policy = [
    "default-src 'none'",
    `script-src 'sha256-${createHash('sha256').update(script).digest('base64')}' 'wasm-unsafe-eval'`,
    'connect-src data: blob:',
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; ');
  const page = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${policy}">
<title>Chat encryption</title>
<script id="wasm" type="application/gzip">${wasm.toString('base64')}</script>
<script type="module">${script}</script>
</html>
`;
  mkdirSync(dirname(PAGE), { recursive: true });
  // A running Metro would take an unchanged file for a new one.
  if (!existsSync(PAGE) || readFileSync(PAGE, 'utf8') !== page) writeFileSync(PAGE, page);
};
