import type { Position, TrackedAlert, TrackingUpdateFrame } from '../api/generated';
import { mergeTrail } from '../map/position';

export interface PageState {
  connection: 'connecting' | 'live' | 'lost' | 'refused';
  alert: TrackedAlert | null;
  trail: Position[];
}

export const INITIAL_STATE: PageState = { connection: 'connecting', alert: null, trail: [] };

export function applyUpdate(state: PageState, { alert, trail }: TrackingUpdateFrame): PageState {
  const additions = alert.position ? trail.concat(alert.position) : trail;
  return {
    connection: 'live',
    alert,
    trail: alert.locationSharing === 'live' ? mergeTrail(state.trail, additions) : [],
  };
}
