import { importLibrary, setOptions } from '@googlemaps/js-api-loader';

import type { Position } from '../api/generated';
import { LIVE_POSITION_COLOR, STALE_POSITION_COLOR } from './trail-drawing';

declare global {
  interface Window {
    /** Google Maps calls this when it rejects the API key. */
    gm_authFailure?: () => void;
  }
}

const LOAD_TIMEOUT_MS = 15_000;
const INITIAL_ZOOM = 16;
const LOW_DATA_STYLES: google.maps.MapTypeStyle[] = [
  { featureType: 'poi.business', stylers: [{ visibility: 'off' }] },
  { featureType: 'transit', stylers: [{ visibility: 'off' }] },
];

export interface StreetMap {
  showTrail(trail: readonly Position[], isStale: boolean): void;
}

/** The server writes the key into the page. It is empty when the operator has set none. */
export function getMapsApiKey(): string {
  return document.querySelector('meta[name="google-maps-api-key"]')?.getAttribute('content') ?? '';
}

function createStreetMap(library: google.maps.MapsLibrary, container: HTMLElement): StreetMap {
  const map = new library.Map(container, {
    zoom: INITIAL_ZOOM,
    styles: LOW_DATA_STYLES,
    disableDefaultUI: true,
    zoomControl: true,
    scaleControl: true,
    clickableIcons: false,
  });
  const accuracyCircle = new library.Circle({ map, strokeWeight: 0, fillOpacity: 0.15 });
  const line = new library.Polyline({ map, strokeWeight: 4 });
  return {
    showTrail(trail, isStale): void {
      const color = isStale ? STALE_POSITION_COLOR : LIVE_POSITION_COLOR;
      const path = trail.map(({ lat, lng }) => ({ lat, lng }));
      const center = path[path.length - 1];
      const dot = {
        path: google.maps.SymbolPath.CIRCLE,
        scale: 9,
        fillColor: color,
        fillOpacity: 1,
        strokeColor: '#fff',
        strokeWeight: 3,
      };
      // A polyline needs two vertices before it draws its end symbol.
      line.setOptions({
        path: center ? path.concat(center) : [],
        strokeColor: color,
        icons: [{ icon: dot, offset: '100%' }],
      });
      accuracyCircle.setOptions({
        center: center ?? null,
        radius: trail[trail.length - 1]?.accuracyM ?? 0,
        fillColor: color,
      });
      if (center && !map.getBounds()?.contains(center)) {
        map.setCenter(center);
      }
    },
  };
}

/**
 * Loads Google Maps into `container`. `onFailure` runs on a load error, a timeout or a rejected
 * key; Google can report the key after `onReady` has run.
 */
export function loadStreetMap(
  container: HTMLElement,
  onReady: (streetMap: StreetMap) => void,
  onFailure: () => void,
): void {
  const timeoutId = window.setTimeout(onFailure, LOAD_TIMEOUT_MS);
  window.gm_authFailure = onFailure;
  setOptions({ key: getMapsApiKey(), v: 'quarterly', region: 'ZA', authReferrerPolicy: 'origin' });
  void importLibrary('maps')
    .then((library) => onReady(createStreetMap(library, container)))
    .catch(onFailure)
    .then(() => window.clearTimeout(timeoutId));
}
