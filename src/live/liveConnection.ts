import { createStore, type StoreApi } from 'zustand';

import { getRetryDelayMs } from '@/api/retryDelay';
import type { OpenSocket, Socket } from '@/services/socket';

import { type Change, type ClientFrame, parseServerFrame, type Topic } from './frames';

export const PING_INTERVAL_MS = 20_000;
export const REPLY_TIMEOUT_MS = 10_000;
const NOT_AUTHENTICATED_CODE = 4401;

type Options = {
  url: string;
  token: string;
  openSocket: OpenSocket;
  onChange(change: Change): void;
  /** The server has answered a subscription, new or restored. Earlier changes to `topic` may have been missed. */
  onSubscriptionReply(topic: string): void;
  onUnauthorized(): void;
};

export type LiveConnection = {
  /** `isInterrupted` is true from a failure until the next successful authentication. */
  state: StoreApi<{ isInterrupted: boolean }>;
  /** Connects now, whatever the backoff, unless a socket exists. */
  connect(): void;
  /** Closes the socket and stops reconnecting. Subscriptions are kept for the next `connect`. */
  disconnect(): void;
  /** Returns the function that ends the subscription. Subscriptions to one topic share one on the server. */
  subscribe(topic: Topic): () => void;
};

export function createLiveConnection(options: Options): LiveConnection {
  const state = createStore(() => ({ isInterrupted: false }));
  const subscriberCounts = new Map<Topic, number>();
  let socket: Socket | undefined;
  let isAuthenticated = false;
  let failureCount = 0;
  // One deadline is pending at a time: the next ping, its reply, or the next attempt to connect.
  let timer: ReturnType<typeof setTimeout> | undefined;

  function setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function sendFrame(frame: ClientFrame): void {
    if (isAuthenticated || frame.type === 'authenticate') socket?.send(JSON.stringify(frame));
  }

  function connect(): void {
    if (socket) return;
    // A socket that was given up on can still report events, which must not affect its successor.
    const newSocket: Socket = options.openSocket(options.url, {
      onOpen: () => socket === newSocket && sendFrame({ type: 'authenticate', token: options.token }),
      onMessage: (text) => socket === newSocket && handleMessage(text),
      onClose: (code) => socket === newSocket && handleClose(code),
    });
    socket = newSocket;
    setTimer(scheduleReconnect, REPLY_TIMEOUT_MS);
  }

  function disconnect(): void {
    const oldSocket = socket;
    socket = undefined;
    isAuthenticated = false;
    clearTimeout(timer);
    oldSocket?.close();
  }

  function scheduleReconnect(): void {
    disconnect();
    failureCount += 1;
    state.setState({ isInterrupted: true });
    setTimer(connect, getRetryDelayMs(failureCount));
  }

  /** A connection that a network change has broken reports nothing, so only an unanswered ping reveals it. */
  function sendPing(): void {
    setTimer(scheduleReconnect, REPLY_TIMEOUT_MS);
    sendFrame({ type: 'ping' });
  }

  function handleClose(code: number): void {
    scheduleReconnect();
    if (code === NOT_AUTHENTICATED_CODE) options.onUnauthorized();
  }

  function handleMessage(text: string): void {
    setTimer(sendPing, PING_INTERVAL_MS);
    const frame = parseServerFrame(text);
    if (frame?.type === 'ready') handleReady();
    else if (frame?.type === 'change') options.onChange(frame);
    else if (frame) options.onSubscriptionReply(frame.topic);
  }

  function handleReady(): void {
    isAuthenticated = true;
    failureCount = 0;
    state.setState({ isInterrupted: false });
    for (const topic of subscriberCounts.keys()) sendFrame({ type: 'subscribe', topic });
  }

  function addSubscribers(topic: Topic, difference: 1 | -1): void {
    const previousCount = subscriberCounts.get(topic) ?? 0;
    const count = previousCount + difference;
    if (count === 0) subscriberCounts.delete(topic);
    else subscriberCounts.set(topic, count);
    if (previousCount === 0) sendFrame({ type: 'subscribe', topic });
    if (count === 0) sendFrame({ type: 'unsubscribe', topic });
  }

  function subscribe(topic: Topic): () => void {
    addSubscribers(topic, 1);
    return () => addSubscribers(topic, -1);
  }

  return { state, connect, disconnect, subscribe };
}
