import { focusManager, onlineManager } from '@tanstack/react-query';
import {
  SOCKET_CLOSE_CODES,
  SOCKET_PATH,
  type ClientFrame,
  type ServerFrame,
} from '@investor-network/contract/socket';
import { API_URL } from '@/constants/server';
import { ApiError, unreachableError } from './api-error';
import { noteReachability } from './connection';
import { currentAccess, renewAccessToken } from './session';
import { createStore } from './store';

const MS = { firstRetry: 500, longestRetry: 30_000, reply: 15_000, ping: 25_000 };

/** Each device waits a random part of this before connecting, so that thousands do not return in one instant. */
const SPREAD_MS = { afterRestart: 10_000, afterOutage: 2000 };
/** Going away, restarting, and try again later: the server has closed every socket at once. */
const RESTART_CODES = [1001, 1012, 1013];

type Listener = (data: unknown) => void;

const listeners = new Map<string, Set<Listener>>();
const awaitedReplies = new Map<number, (reply: ServerFrame | null) => void>();
/** The screens hold it open, and so does a call, which may have no screen. */
const holders = new Set<symbol>();
let wire: WebSocket | null = null;
let lastId = 0;
let failures = 0;
let disconnect: (() => void) | undefined;
let isServerRestarting = false;
let timer: ReturnType<typeof setTimeout> | undefined;

/** True from the server's `ready` until the connection drops. */
export const socketIsReady = createStore(false);

function after(delay: number, task: () => void) {
  clearTimeout(timer);
  timer = setTimeout(task, delay);
}

const write = (frame: ClientFrame) => wire?.send(JSON.stringify(frame));

function hangUp() {
  clearTimeout(timer);
  if (wire) {
    wire.onopen = wire.onmessage = wire.onclose = null;
    wire.close();
    wire = null;
  }
  socketIsReady.set(false);
  awaitedReplies.forEach((settle) => settle(null));
}

function retryLater() {
  hangUp();
  const delay = Math.min(MS.firstRetry * 2 ** failures++, MS.longestRetry);
  const spread = isServerRestarting ? SPREAD_MS.afterRestart : 0;
  after(delay / 2 + Math.random() * (delay / 2 + spread), connect);
}

/** The server answers again, which every device learns at about the same time. */
function retrySoon() {
  if (!wire) after(Math.random() * SPREAD_MS[isServerRestarting ? 'afterRestart' : 'afterOutage'], connect);
}

/** A phone that changes network leaves a dead connection open, which only silence reveals. */
function keepAlive() {
  after(MS.ping, () => {
    const pinged = wire;
    void request('ping').then(keepAlive, () => wire === pinged && retryLater());
  });
}

function receive(frame: ServerFrame) {
  if (frame.event === 'reply' && frame.id !== undefined) return awaitedReplies.get(frame.id)?.(frame);
  if (frame.event === 'ready') {
    failures = 0;
    isServerRestarting = false;
    socketIsReady.set(true);
    noteReachability(true);
    keepAlive();
  }
  listeners.get(frame.event)?.forEach((listener) => listener(frame.data));
}

function connect() {
  if (holders.size === 0 || wire) return;
  const access = currentAccess();
  wire = new WebSocket(API_URL.replace(/^http/, 'ws') + SOCKET_PATH);
  after(MS.reply, retryLater);
  wire.onopen = () => write({ event: 'auth', data: { token: access?.accessToken } });
  wire.onmessage = ({ data }) => receive(JSON.parse(data as string) as ServerFrame);
  wire.onclose = ({ code }) => {
    isServerRestarting ||= RESTART_CODES.includes(code);
    retryLater();
    if (code === SOCKET_CLOSE_CODES.unauthorized) renewAccessToken(access).catch(() => {});
    else noteReachability(false);
  };
}

function request<Reply = void>(event: string, data?: unknown) {
  return new Promise<Reply>((resolve, reject) => {
    if (!socketIsReady.get()) throw unreachableError();
    const id = ++lastId;
    const timeout = setTimeout(() => settle(null), MS.reply);
    const settle = (reply: ServerFrame | null) => {
      clearTimeout(timeout);
      awaitedReplies.delete(id);
      if (!reply) reject(unreachableError());
      else if (reply.error) reject(new ApiError(reply.error));
      else resolve(reply.data as Reply);
    };
    awaitedReplies.set(id, settle);
    write({ event, id, data });
  });
}

export const socket = {
  /** Resolves to the reply's data. Throws an ApiError when refused, unanswered or not connected. */
  request,

  /** Sends without awaiting a reply. Dropped when not connected. */
  send(event: string, data?: unknown) {
    if (socketIsReady.get()) write({ event, data });
  },

  /** The event `ready` comes on every connection: the moment to resend and to catch up. */
  on<Data>(event: string, listener: (data: Data) => void) {
    const group = listeners.get(event) ?? new Set();
    listeners.set(event, group.add(listener as Listener));
    return () => void group.delete(listener as Listener);
  },
};

function stayConnected() {
  failures = 0;
  connect();
  const subscriptions = [
    onlineManager.subscribe((isBack) => isBack && retrySoon()),
    focusManager.subscribe((isBack) => isBack && connect()),
  ];
  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    hangUp();
  };
}

/** Stays connected as the signed-in member until every holder has called its returned function. */
export function holdSocketOpen() {
  const holder = Symbol();
  holders.add(holder);
  disconnect ??= stayConnected();
  return () => {
    if (!holders.delete(holder) || holders.size > 0) return;
    disconnect?.();
    disconnect = undefined;
  };
}
