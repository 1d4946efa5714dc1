import type { Coordinates } from '../adapters/find-help';

const EARTH_RADIUS_KM = 6371.0088;
const MIN_MAP_SPAN_DEGREES = 0.02;
const MAP_MARGIN_FACTOR = 1.5;

interface MapBounds {
  centre: Coordinates;
  latSpan: number;
  lngSpan: number;
}

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function computeDistanceKm(start: Coordinates, end: Coordinates): number {
  const haversine =
    Math.sin(toRadians(end.lat - start.lat) / 2) ** 2 +
    Math.cos(toRadians(start.lat)) *
      Math.cos(toRadians(end.lat)) *
      Math.sin(toRadians(end.lng - start.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(haversine, 1)));
}

/** Rounds to about 1 km. A search sends only rounded coordinates to the server. */
export function roundCoordinates({ lat, lng }: Coordinates): Coordinates {
  return { lat: Math.round(lat * 100) / 100, lng: Math.round(lng * 100) / 100 };
}

export function computeMapBounds(points: Coordinates[]): MapBounds {
  const lats = points.map((point) => point.lat);
  const lngs = points.map((point) => point.lng);
  const getMidpoint = (values: number[]): number => (Math.min(...values) + Math.max(...values)) / 2;
  const getSpan = (values: number[]): number =>
    Math.max(MIN_MAP_SPAN_DEGREES, (Math.max(...values) - Math.min(...values)) * MAP_MARGIN_FACTOR);
  return {
    centre: { lat: getMidpoint(lats), lng: getMidpoint(lngs) },
    latSpan: getSpan(lats),
    lngSpan: getSpan(lngs),
  };
}
