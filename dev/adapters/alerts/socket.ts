import type { Socket, SocketListener } from '../../../frontend/src/adapters/alerts';
import { openSocket } from '../../../frontend/src/device/alerts/socket';
import { previewControls } from '../../preview/controls';

/** A real WebSocket that fails while the control panel's offline switch is on. */
export function openPreviewSocket(url: string, listener: SocketListener): Socket {
  if (!previewControls.getState().isOnline) {
    const failureTimer = setTimeout(() => listener.onClose());
    return { send: () => undefined, close: () => clearTimeout(failureTimer) };
  }

  const socket = openSocket(url, listener);
  const unsubscribe = previewControls.subscribe(() => {
    if (previewControls.getState().isOnline) return;
    closeSocket();
    listener.onClose();
  });
  function closeSocket(): void {
    unsubscribe();
    socket.close();
  }
  return { send: socket.send, close: closeSocket };
}
