import { MapPinOff } from 'lucide-react';
import { useEffect, useMemo, useRef, useState, type ReactElement, type RefObject } from 'react';

import type { Position } from '../../../api/generated';
import { mergeTrail, STALE_POSITION_AGE_MS } from '../../../map/position';
import { getMapsApiKey, loadStreetMap, type StreetMap } from '../../../map/street-map';
import { drawTrail } from '../../../map/trail-drawing';
import { Badge } from '../../components/Badge';
import { EmptyState } from '../../components/states';
import { useServerNowMs } from '../../use-server-now';

type StreetMapState = StreetMap | 'off' | 'loading' | 'failed';

const MAP_NOTICES = {
  off: 'Trail only',
  loading: 'Loading the street map…',
  failed: 'Street map unavailable: showing the trail only',
};

function useStreetMap(containerRef: RefObject<HTMLElement | null>): StreetMapState {
  const [state, setState] = useState<StreetMapState>(() => (getMapsApiKey() ? 'loading' : 'off'));
  useEffect(() => {
    if (getMapsApiKey() && containerRef.current) {
      loadStreetMap(containerRef.current, setState, () => setState('failed'));
    }
  }, [containerRef]);
  return state;
}

interface AlertMapProps {
  trail: readonly Position[];
  position: Position | null;
}

export function AlertMap({ trail: earlierTrail, position }: AlertMapProps): ReactElement {
  const svgRef = useRef<SVGSVGElement>(null);
  const streetMapRef = useRef<HTMLDivElement>(null);
  const streetMap = useStreetMap(streetMapRef);
  const nowMs = useServerNowMs();
  const isStale = position !== null && nowMs - Date.parse(position.at) > STALE_POSITION_AGE_MS;
  const trail = useMemo(() => mergeTrail(earlierTrail, position ? [position] : []), [earlierTrail, position]);

  useEffect(() => {
    const svg = svgRef.current;
    if (typeof streetMap === 'object') {
      streetMap.showTrail(trail, isStale);
    } else if (svg) {
      // An observer also fires once when it starts.
      const observer = new ResizeObserver(() => drawTrail(svg, trail, isStale));
      observer.observe(svg);
      return (): void => observer.disconnect();
    }
  }, [streetMap, trail, isStale]);

  return (
    <div className="alert-map">
      <div
        ref={streetMapRef}
        className="street-map"
        hidden={typeof streetMap === 'string' || !position}
        data-testid="street-map"
      />
      {typeof streetMap === 'string' && (
        <svg
          ref={svgRef}
          role="img"
          aria-label="The phone's trail, north at the top"
          data-testid="alert-trail"
        />
      )}
      {typeof streetMap === 'string' && position && (
        <p className="map-notice" data-testid="map-notice">
          <Badge tone={streetMap === 'failed' ? 'warning' : 'neutral'}>{MAP_NOTICES[streetMap]}</Badge>
        </p>
      )}
      {!position && (
        <EmptyState icon={MapPinOff} title="No location">
          The server holds no position for this alert. Check the emergency profile for landmarks, or ask a
          contact.
        </EmptyState>
      )}
    </div>
  );
}
