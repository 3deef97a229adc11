// Stands in for what react-native-webrtc puts on a phone. The browser tests run the same code with real media.
const media = { connections: [], tracks: [], denied: [] };

global.MediaStream = class {
  constructor(tracks) {
    this.getTracks = () => tracks;
    this.toURL = () => 'stream';
  }
};

global.RTCPeerConnection = class {
  iceGatheringState = 'complete';
  transceivers = [];
  constructor() {
    media.connections.push(this);
  }
  addTransceiver(kind) {
    const sender = {
      parameters: { encodings: [{}] },
      getParameters: () => sender.parameters,
      setParameters: async (parameters) => void (sender.parameters = parameters),
      replaceTrack: async (track) => void (sender.track = track),
    };
    this.transceivers.push({ sender, receiver: { track: { kind } } });
  }
  getTransceivers = () => this.transceivers;
  createDataChannel = () => ({});
  createOffer = async () => ({ type: 'offer', sdp: 'own offer' });
  createAnswer = async () => ({ type: 'answer', sdp: 'own answer' });
  setLocalDescription = async (description) => void (this.localDescription = description);
  setRemoteDescription = async (description) => void (this.remoteDescription = description);
  close = () => void (this.connectionState = 'closed');
  become(state) {
    this.connectionState = state;
    this.onconnectionstatechange();
  }
};

global.navigator ??= {};
global.navigator.mediaDevices = {
  async getUserMedia({ audio }) {
    const kind = audio ? 'audio' : 'video';
    if (media.denied.includes(kind)) throw { name: 'SecurityError' };
    const track = { kind, enabled: true, stop: () => (track.isStopped = true) };
    media.tracks.push(track);
    return new global.MediaStream([track]);
  },
};

beforeEach(() => void Object.assign(media, { connections: [], tracks: [], denied: [] }));

module.exports = { media };
