/** Written by metro.config.js, and bundled as an asset. */
declare module '@investor-network/chat-engine/engine.html' {
  const asset: number;
  export default asset;
}
