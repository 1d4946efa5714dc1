import type { Socket, SocketListener } from '../../adapters/alerts';

export function openSocket(url: string, listener: SocketListener): Socket {
  const webSocket = new WebSocket(url);
  webSocket.onopen = () => listener.onOpen();
  webSocket.onmessage = ({ data }) => {
    if (typeof data === 'string') {
      listener.onMessage(data);
    }
  };
  // An error event is always followed by a close event.
  webSocket.onclose = () => listener.onClose();

  return {
    send: (frame) => webSocket.send(frame),
    close() {
      webSocket.onopen = null;
      webSocket.onmessage = null;
      webSocket.onclose = null;
      webSocket.close();
    },
  };
}
