const INITIAL_RECONNECT_DELAY_MS = 500;
const CLOSE_CODE_UNAUTHENTICATED = 4401;
const CLOSE_CODE_FORBIDDEN = 4403;

interface LiveSocketOptions<ServerFrame> {
  path: string;
  heartbeatIntervalMs: number;
  /** The longest wait for a connection, or for any frame after a heartbeat. */
  responseTimeoutMs: number;
  maxReconnectDelayMs: number;
  onOpen(): void;
  onFrame(frame: ServerFrame): void;
  /** Runs after every lost or failed connection. Another attempt follows. */
  onDisconnect(): void;
  /** The server refused the credentials. No further attempt follows. */
  onRefusal(): void;
}

export interface LiveSocket<ClientFrame> {
  /** Drops the frame while disconnected; `onOpen` must restore subscriptions. */
  send(frame: ClientFrame): void;
  close(): void;
}

/** A WebSocket that reconnects with backoff and detects a stalled link through heartbeats. */
export function openLiveSocket<ClientFrame, ServerFrame>(
  options: LiveSocketOptions<ServerFrame>,
): LiveSocket<ClientFrame> {
  let socket: WebSocket | undefined;
  let reconnectDelayMs = INITIAL_RECONNECT_DELAY_MS;
  let timerId: ReturnType<typeof setTimeout> | undefined;
  let isAwaitingFrame = false;

  function setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timerId);
    timerId = setTimeout(callback, delayMs);
  }

  function send(frame: ClientFrame | { type: 'heartbeat' }): void {
    if (socket?.readyState === WebSocket.OPEN) {
      socket.send(JSON.stringify(frame));
    }
  }

  function close(): void {
    clearTimeout(timerId);
    if (socket) {
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
      socket = undefined;
    }
  }

  function scheduleReconnect(): void {
    close();
    setTimer(connect, reconnectDelayMs * (0.5 + Math.random() / 2));
    reconnectDelayMs = Math.min(reconnectDelayMs * 2, options.maxReconnectDelayMs);
    options.onDisconnect();
  }

  function awaitFrame(): void {
    isAwaitingFrame = true;
    setTimer(scheduleReconnect, options.responseTimeoutMs);
  }

  function sendHeartbeat(): void {
    send({ type: 'heartbeat' });
    awaitFrame();
  }

  function handleMessage(event: MessageEvent<string>): void {
    reconnectDelayMs = INITIAL_RECONNECT_DELAY_MS;
    // A hidden tab slows repeating timers to once a minute, but not a timer set from a message.
    if (isAwaitingFrame) {
      isAwaitingFrame = false;
      setTimer(sendHeartbeat, options.heartbeatIntervalMs);
    }
    options.onFrame(JSON.parse(event.data) as ServerFrame);
  }

  function handleClose({ code }: CloseEvent): void {
    if (code === CLOSE_CODE_UNAUTHENTICATED || code === CLOSE_CODE_FORBIDDEN) {
      close();
      options.onRefusal();
    } else {
      scheduleReconnect();
    }
  }

  function connect(): void {
    socket = new WebSocket(`${location.protocol.replace('http', 'ws')}//${location.host}${options.path}`);
    socket.onopen = (): void => options.onOpen();
    socket.onmessage = handleMessage;
    socket.onclose = handleClose;
    awaitFrame();
  }

  connect();
  return { send, close };
}
