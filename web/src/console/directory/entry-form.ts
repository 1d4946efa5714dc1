import type { DirectoryEntryRequest, Province } from '../../api/generated';
import { splitServiceType, type ServiceType } from './labels';

const DEGREES = String.raw`-?\d{1,2}(?:[.,]\d+)?`;

/** "lat, lng" as a maps site copies it. It is also the input's `pattern`. */
export const COORDINATES_PATTERN = String.raw`\s*(${DEGREES})(?:\s*[,;]\s*|\s+)(${DEGREES})\s*`;

function parseCoordinates(text: string): Pick<DirectoryEntryRequest, 'lat' | 'lng'> {
  const [, lat, lng] = new RegExp(`^${COORDINATES_PATTERN}$`).exec(text) ?? [];
  return lat && lng ? { lat: Number(lat.replace(',', '.')), lng: Number(lng.replace(',', '.')) } : {};
}

export function buildEntryRequest(form: FormData): DirectoryEntryRequest {
  const getText = (field: string): string => String(form.get(field) ?? '');
  return {
    name: getText('name'),
    ...splitServiceType(getText('type') as ServiceType),
    province: getText('province') as Province,
    town: getText('town'),
    address: getText('address'),
    ...parseCoordinates(getText('coordinates')),
    phone: getText('phone'),
    hours: getText('hours'),
    isConfirmed: form.has('isConfirmed'),
  };
}
