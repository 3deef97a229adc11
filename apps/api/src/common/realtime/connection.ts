import { SOCKET_LIMITS, type ServerFrame } from '@investor-network/contract/socket';
import type { WebSocket } from 'ws';
import type { Caller } from '../access';
import { MINUTE } from '../clock';

const MAX_UNSENT_BYTES = 16 * 1024 * 1024;

/** One signed-in socket. */
export class Connection {
  private windowStart = Date.now();
  private framesInWindow = 0;

  constructor(
    private readonly socket: WebSocket,
    public caller: Caller,
  ) {}

  send(frame: ServerFrame): void {
    if (this.socket.bufferedAmount > MAX_UNSENT_BYTES) this.socket.terminate();
    else this.socket.send(JSON.stringify(frame));
  }

  close(code: number): void {
    this.socket.close(code);
  }

  onClose(listener: () => void): void {
    this.socket.once('close', listener);
  }

  /** Counts a received frame, and tells whether it is within the rate. */
  admitFrame(): boolean {
    if (Date.now() - this.windowStart >= MINUTE) {
      this.windowStart = Date.now();
      this.framesInWindow = 0;
    }
    return ++this.framesInWindow <= SOCKET_LIMITS.framesPerMinute;
  }
}
