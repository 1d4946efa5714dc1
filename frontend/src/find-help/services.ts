import type { Coordinates } from '../adapters/find-help';
import type { ServiceCategory, ServicePoint } from '../api/generated';
import { computeDistanceKm } from './geo';

export const DEFAULT_RADIUS_KM = 25;
export const SERVICE_FILTERS = [
  'all',
  'shelter',
  'counselling',
  'legal_aid',
  'health',
  'police',
  'care_centre',
] as const;

export type ServiceFilter = (typeof SERVICE_FILTERS)[number];
export type ServiceType = ServiceCategory | 'care_centre' | 'court';

export interface NearbyService {
  service: ServicePoint;
  /** Undefined if the user's position is not known. */
  distanceKm?: number;
}

export function getServiceType({ kind, category }: ServicePoint): ServiceType {
  return kind === 'care_centre' || kind === 'court' ? kind : category;
}

export function matchesFilter(service: ServicePoint, filter: ServiceFilter): boolean {
  return filter === 'all' || filter === service.category || filter === service.kind;
}

/** Returns the position of the premises, which a shelter or a town-level listing does not have. */
export function getPinPosition({ category, locationPrecision, lat, lng }: ServicePoint): Coordinates | null {
  const isExact = category !== 'shelter' && locationPrecision === 'exact';
  return isExact && lat !== null && lng !== null ? { lat, lng } : null;
}

export function getDirectionsDestination(service: ServicePoint): string | null {
  const position = getPinPosition(service);
  if (position) return `${position.lat},${position.lng}`;
  if (service.category === 'shelter' || !service.address) return null;
  return [service.address, service.town].filter(Boolean).join(', ');
}

export function getServiceDistanceKm(
  { lat, lng }: ServicePoint,
  origin: Coordinates | null,
): number | undefined {
  return origin && lat !== null && lng !== null ? computeDistanceKm(origin, { lat, lng }) : undefined;
}

export function sortByDistance(services: ServicePoint[], origin: Coordinates | null): NearbyService[] {
  return services
    .map((service) => ({ service, distanceKm: getServiceDistanceKm(service, origin) }))
    .sort((first, second) => (first.distanceKm ?? 0) - (second.distanceKm ?? 0));
}
