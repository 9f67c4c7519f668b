export type SocketHandlers = {
  onOpen(): void;
  onMessage(text: string): void;
  /** Also called when the connection fails to open. */
  onClose(code: number): void;
};

export type Socket = { send(text: string): void; close(): void };

export type OpenSocket = (url: string, handlers: SocketHandlers) => Socket;

export const openWebSocket: OpenSocket = (url, { onOpen, onMessage, onClose }) => {
  const socket = new WebSocket(url);
  socket.onopen = onOpen;
  socket.onmessage = ({ data }) => onMessage(String(data));
  socket.onclose = ({ code }) => onClose(code);
  return socket;
};
