import { useMutation } from '@tanstack/react-query';
import { Check, Copy, HeartPulse, MapPin, Shield, Signpost, X, type LucideIcon } from 'lucide-react';
import type { ReactElement } from 'react';

import type { NearestService, Position } from '../../../api/generated';
import {
  buildDirectionsUrl,
  formatCoordinates,
  formatDistance,
  STALE_POSITION_AGE_MS,
} from '../../../map/position';
import { Button } from '../../components/Button';
import { formatAge } from '../../formatting';
import { useServerNowMs } from '../../use-server-now';
import { useSurroundings } from '../use-surroundings';
import { Fact } from './Fact';
import { PhoneLink } from './PhoneLink';

const SURROUNDINGS_DECIMAL_COUNT = 3;

function formatKilometres(distanceKm: number): string {
  return `${distanceKm.toFixed(1)} km`;
}

function CopyButton({ text }: { text: string }): ReactElement {
  const copy = useMutation({ mutationFn: (value: string) => navigator.clipboard.writeText(value) });
  const states = {
    idle: { Icon: Copy, label: 'Copy the coordinates' },
    pending: { Icon: Copy, label: 'Copying' },
    success: { Icon: Check, label: 'Copied' },
    error: { Icon: X, label: 'The browser refused to copy' },
  };
  const { Icon, label } = states[copy.variables === text ? copy.status : 'idle'];
  return (
    <Button
      variant="plain"
      aria-label={label}
      title={label}
      onClick={() => copy.mutate(text)}
      data-testid="copy-coordinates-button"
    >
      <Icon size={20} />
    </Button>
  );
}

function PositionFact({ position }: { position: Position }): ReactElement {
  const ageMs = useServerNowMs() - Date.parse(position.at);
  const isStale = ageMs > STALE_POSITION_AGE_MS;
  const coordinates = formatCoordinates(position);
  return (
    <Fact
      icon={MapPin}
      title={
        <span className="numeric" data-testid="alert-coordinates">
          {coordinates}
        </span>
      }
      action={<CopyButton text={coordinates} />}
    >
      Within {formatDistance(position.accuracyM)} ·{' '}
      <span className={isStale ? 'stale-position' : undefined} data-testid="alert-position-age">
        {isStale && 'last seen '}
        {formatAge(ageMs)} ago
      </span>
    </Fact>
  );
}

interface ServiceFactProps {
  icon: LucideIcon;
  label: string;
  nearest: NearestService | null | undefined;
  fallback: string;
}

function ServiceFact({ icon, label, nearest, fallback }: ServiceFactProps): ReactElement {
  if (!nearest) {
    return (
      <Fact icon={icon} title={label}>
        {fallback}
      </Fact>
    );
  }
  const { name, phone } = nearest.service;
  return (
    <Fact icon={icon} title={name}>
      {label} · {formatKilometres(nearest.distanceKm)} · {phone ? <PhoneLink phone={phone} /> : 'no number'}
    </Fact>
  );
}

export function LocationFacts({ position }: { position: Position }): ReactElement {
  const { data: surroundings, isError } = useSurroundings(position, SURROUNDINGS_DECIMAL_COUNT);
  const town = surroundings?.town;
  const loadingText = isError ? 'The directory did not answer' : 'Looking…';
  const fallback = surroundings ? 'None in the directory nearby' : loadingText;
  return (
    <div className="location-facts" data-testid="location-facts">
      <PositionFact position={position} />
      <Fact icon={Signpost} title={town ? `${town.name}, ${town.province}` : 'Nearest town'}>
        {town ? `Nearest town · ${formatKilometres(town.distanceKm)}` : fallback} ·{' '}
        <a href={buildDirectionsUrl(position)} target="_blank" rel="noreferrer">
          Route to caller
        </a>
      </Fact>
      <ServiceFact icon={Shield} label="Police" nearest={surroundings?.policeStation} fallback={fallback} />
      <ServiceFact
        icon={HeartPulse}
        label="Thuthuzela"
        nearest={surroundings?.careCentre}
        fallback={fallback}
      />
    </div>
  );
}
