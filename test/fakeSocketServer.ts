import type { ClientFrame } from '@/live/frames';
import type { OpenSocket, SocketHandlers } from '@/services/socket';

type FakeSocket = { url: string; handlers: SocketHandlers; frames: ClientFrame[]; topics: Set<string> };

/** The server's end of the live socket. It accepts every token and topic, and replies synchronously. */
export function createFakeSocketServer() {
  const sockets: FakeSocket[] = [];
  const openSockets = new Set<FakeSocket>();
  /** `isRefusing` fails new connections. `isSilent` drops every frame without closing, as a dead link does. */
  const network = { isRefusing: false, isSilent: false };

  function sendFrame(socket: FakeSocket, frame: object) {
    if (!network.isSilent) socket.handlers.onMessage(JSON.stringify(frame));
  }

  function handleFrame(socket: FakeSocket, frame: ClientFrame) {
    socket.frames.push(frame);
    if (frame.type === 'authenticate') sendFrame(socket, { type: 'ready' });
    else if (frame.type === 'ping') sendFrame(socket, { type: 'pong' });
    else if (frame.type === 'unsubscribe') socket.topics.delete(frame.topic);
    else {
      socket.topics.add(frame.topic);
      sendFrame(socket, { type: 'subscribed', topic: frame.topic });
    }
  }

  function closeSocket(socket: FakeSocket, code = 1006) {
    if (openSockets.delete(socket)) socket.handlers.onClose(code);
  }

  const openSocket: OpenSocket = (url, handlers) => {
    const socket: FakeSocket = { url, handlers, frames: [], topics: new Set() };
    sockets.push(socket);
    openSockets.add(socket);
    setTimeout(() => (network.isRefusing ? closeSocket(socket) : handlers.onOpen()), 0);
    return { send: (text) => handleFrame(socket, JSON.parse(text)), close: () => closeSocket(socket, 1000) };
  };

  return {
    openSocket,
    network,
    sockets,
    openSockets,
    closeSockets: (code?: number) => openSockets.forEach((socket) => closeSocket(socket, code)),
    publishChange(topic: string, change: string, data: object = {}) {
      for (const socket of openSockets) {
        if (socket.topics.has(topic)) sendFrame(socket, { type: 'change', topic, change, data });
      }
    },
  };
}
