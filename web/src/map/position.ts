import type { Position } from '../api/generated';

export const STALE_POSITION_AGE_MS = 30_000;

const MAX_TRAIL_LENGTH = 720;

/** `toFixed` writes a decimal point in every locale, which map links require. */
export function formatCoordinates({ lat, lng }: Pick<Position, 'lat' | 'lng'>): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

export function buildDirectionsUrl(position: Pick<Position, 'lat' | 'lng'>): string {
  const destination = formatCoordinates(position).replace(' ', '');
  return `https://www.google.com/maps/dir/?api=1&destination=${destination}`;
}

/** Returns the positions of both lists once each, oldest first, so a late ping is never last. */
export function mergeTrail(trail: readonly Position[], additions: readonly Position[]): Position[] {
  const positionsByTime = new Map<number, Position>();
  trail.concat(additions).forEach((position) => {
    positionsByTime.set(Date.parse(position.at), position);
  });
  return Array.from(positionsByTime)
    .sort((first, second) => first[0] - second[0])
    .slice(-MAX_TRAIL_LENGTH)
    .map((entry) => entry[1]);
}

export function formatDistance(distanceM: number): string {
  return distanceM < 1000 ? `${Math.round(distanceM)} m` : `${Number((distanceM / 1000).toFixed(1))} km`;
}
