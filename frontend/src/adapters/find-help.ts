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
  /** Called once tile rendering ends. There is no failure event, so the caller needs a timeout. */
  onLoad(): void;
}

export interface FindHelpAdapters {
  /** Null in a build without a Google Maps key. */
  ServiceMap: ComponentType<ServiceMapProps> | null;
  /** Returns a link that the phone's maps app opens. `destination` is "lat,lng" or an address. */
  buildDirectionsUrl(destination: string): string;
}
