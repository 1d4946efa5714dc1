import type { ComponentType } from 'react';

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface MapPin extends Coordinates {
  id: string;
  title: string;
}

export interface ServiceMapProps {
  /** The map fits these pins when it mounts; there is at least one. */
  pins: MapPin[];
  onPinPress(id: string): void;
  /** Called once the tiles are drawn. It is never called if they cannot be fetched. */
  onLoad(): void;
}

export interface FindHelpAdapters {
  /** Null in a build without a Google Maps key. */
  ServiceMap: ComponentType<ServiceMapProps> | null;
  /** Returns a link that the phone's maps app opens. `destination` is "lat,lng" or an address. */
  buildDirectionsUrl(destination: string): string;
}
