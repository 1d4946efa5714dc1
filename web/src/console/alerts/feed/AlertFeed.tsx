import {
  createContext,
  use,
  useEffect,
  useMemo,
  useReducer,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';

import type { AlertDetail, ConsoleClientFrame, ConsoleServerFrame } from '../../../api/generated';
import { openLiveSocket, type LiveSocket } from '../../../connection/live-socket';
import { syncServerClock } from '../../../connection/server-clock';
import { endSession } from '../../session/session';
import { INITIAL_FEED_STATE, reduceFeed, type FeedState } from './feed-state';

interface FeedCommands {
  watchAlert(alertId: string | null): void;
  storeDetail(alert: AlertDetail): void;
}

const FeedStateContext = createContext(INITIAL_FEED_STATE);
const FeedCommandsContext = createContext<FeedCommands | null>(null);

/** Holds the dispatcher's socket above the routes, so that the alarm sounds on every page. */
export function AlertFeed({ children }: { children: ReactNode }): ReactElement {
  const [state, dispatch] = useReducer(reduceFeed, INITIAL_FEED_STATE);
  const socketRef = useRef<LiveSocket<ConsoleClientFrame>>(null);
  const watchedAlertIdRef = useRef<string>(null);

  useEffect(() => {
    const socket = openLiveSocket<ConsoleClientFrame, ConsoleServerFrame>({
      path: '/staff/alerts/socket',
      heartbeatIntervalMs: 3000,
      responseTimeoutMs: 6000,
      maxReconnectDelayMs: 3000,
      onOpen: () => socket.send({ type: 'alert.watch', alertId: watchedAlertIdRef.current }),
      onFrame(frame): void {
        if ('serverTime' in frame) {
          syncServerClock(frame.serverTime);
        }
        dispatch(frame);
      },
      onDisconnect: () => dispatch({ type: 'connection.lost' }),
      onRefusal: endSession,
    });
    socketRef.current = socket;
    return socket.close;
  }, []);

  const commands = useMemo<FeedCommands>(
    () => ({
      watchAlert(alertId): void {
        watchedAlertIdRef.current = alertId;
        dispatch({ type: 'alert.watch', alertId });
        socketRef.current?.send({ type: 'alert.watch', alertId });
      },
      storeDetail: (alert) => dispatch({ type: 'alert.detail', alert }),
    }),
    [],
  );

  return (
    <FeedCommandsContext value={commands}>
      <FeedStateContext value={state}>{children}</FeedStateContext>
    </FeedCommandsContext>
  );
}

export function useFeedState(): FeedState {
  return use(FeedStateContext);
}

export function useFeedCommands(): FeedCommands {
  const commands = use(FeedCommandsContext);
  if (!commands) {
    throw new Error('useFeedCommands requires an AlertFeed ancestor');
  }
  return commands;
}
