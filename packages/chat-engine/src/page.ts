import { initAsync } from '@matrix-org/matrix-sdk-crypto-wasm';
import { createBridge, PAGE_LOADED, PAGE_RECEIVER, type Bridge } from './bridge';
import { createEngine } from './engine';
import type { EngineCommands, EngineHost } from './types';

// The script of the engine's page, which runs in an iframe in browsers and in a web view on phones.

const webView = (window as { ReactNativeWebView?: { postMessage(text: string): void } }).ReactNativeWebView;
const post = (text: string) =>
  webView ? webView.postMessage(text) : window.parent.postMessage(text, location.origin);

async function loadWasm() {
  const packed = await fetch(`data:;base64,${document.getElementById('wasm')?.textContent}`);
  const unpacked = packed.body?.pipeThrough(new DecompressionStream('gzip'));
  const wasm = await new Response(unpacked, { headers: { 'Content-Type': 'application/wasm' } }).blob();
  const url = URL.createObjectURL(wasm);
  await initAsync(url);
  URL.revokeObjectURL(url);
}

const engine = createEngine({
  request: (event, data) => bridge.call('request', event, data),
  upload: (roomId, base64) => bridge.call('upload', roomId, base64),
  download: (roomId, uri) => bridge.call('download', roomId, uri),
  update: (update) => bridge.call('update', update),
});
const start: EngineCommands['start'] = (options) => loadWasm().then(() => engine.start(options));
const bridge: Bridge<EngineHost> = createBridge({ ...engine, start }, post);

if (webView) Object.assign(window, { [PAGE_RECEIVER]: bridge.receive });
else {
  window.addEventListener('message', ({ source, origin, data }) => {
    if (source === window.parent && origin === location.origin) bridge.receive(data as string);
  });
}
post(PAGE_LOADED);
