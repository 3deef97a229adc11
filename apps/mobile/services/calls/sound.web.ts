import { CALL_LIMITS } from '@investor-network/contract/calls';

const players = new Set<HTMLAudioElement>();
let isSpeakerOn = true;

/** A second of tone in every few. A browser keeps it silent until the member has touched the page. */
function beep(frequency: number, period: number) {
  const context = new AudioContext();
  const volume = new GainNode(context, { gain: 0 });
  for (let second = 0; second < CALL_LIMITS.ringSeconds; second += period)
    volume.gain.setTargetAtTime(0.1, second, 0.02).setTargetAtTime(0, second + 1, 0.02);
  const tone = new OscillatorNode(context, { frequency });
  tone.connect(volume).connect(context.destination);
  tone.start();
  return () => void context.close();
}

/** A browser has one output, so turning the speaker off silences the call. */
export const sound = {
  hasEarpiece: false,

  openCall: () => () => {},

  setSpeaker(isOn: boolean) {
    isSpeakerOn = isOn;
    for (const player of players) player.muted = !isOn;
  },

  play(stream: MediaStream) {
    const player = Object.assign(new Audio(), { autoplay: true, muted: !isSpeakerOn });
    player.srcObject = stream;
    players.add(document.body.appendChild(player));
    return () => {
      players.delete(player);
      player.srcObject = null;
      player.remove();
    };
  },

  ringtone: () => beep(660, 2),
  ringback: () => beep(425, 4),
};
