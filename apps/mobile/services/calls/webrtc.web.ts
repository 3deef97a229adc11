export function installWebRtc() {}
