import type { ReactElement } from 'react';

import type { AlertDetail, EmergencyProfile, Language } from '../../../api/generated';
import { Badge } from '../../components/Badge';
import type { Label } from '../labels';
import { PhoneLink } from './PhoneLink';

const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  zu: 'isiZulu',
  xh: 'isiXhosa',
  af: 'Afrikaans',
  st: 'Sesotho',
};

function getCallAdvice({ isDuress, emergencyProfile }: AlertDetail): Label {
  if (isDuress) {
    return { text: 'Do not call: duress.', tone: 'error' };
  }
  if (emergencyProfile?.isSafeToCall === false) {
    return { text: 'Do not call: the caller said that it is not safe.', tone: 'error' };
  }
  const prefix = emergencyProfile?.isSafeToCall ? 'The caller allows calls, but a' : 'A';
  return { text: `${prefix} ringing phone may give them away.`, tone: 'warning' };
}

function listProfileLabels({ hasFirearm, isAbuserPoliceOfficer, childCount }: EmergencyProfile): Label[] {
  const labels: (Label | false)[] = [
    hasFirearm === true && { text: 'Abuser has a firearm', tone: 'critical' },
    isAbuserPoliceOfficer === true && { text: 'Abuser is a police officer', tone: 'critical' },
    hasFirearm === false && { text: 'No firearm known', tone: 'neutral' },
    typeof childCount === 'number' && { text: `Children at home: ${childCount}`, tone: 'neutral' },
  ];
  return labels.filter((label) => label !== false);
}

export function CallerCard({ alert }: { alert: AlertDetail }): ReactElement {
  const { emergencyProfile, batteryLevel } = alert;
  const advice = getCallAdvice(alert);
  const profileLabels = emergencyProfile ? listProfileLabels(emergencyProfile) : [];
  return (
    <section className="card stack" data-testid="caller-card">
      <h2 className="section-title">Caller</h2>
      <div className="row-between">
        <strong>
          <PhoneLink phone={alert.phone} />
        </strong>
        <span className="muted">
          {LANGUAGE_NAMES[alert.language]}
          {batteryLevel !== null && ` · battery ${Math.round(batteryLevel * 100)}%`}
        </span>
      </div>
      <p className={`notice tone-${advice.tone}`}>{advice.text}</p>
      {profileLabels.length > 0 && (
        <div className="alert-badges">
          {profileLabels.map(({ text, tone }) => (
            <Badge key={text} tone={tone}>
              {text}
            </Badge>
          ))}
        </div>
      )}
      {emergencyProfile?.landmarks && (
        <p className="user-text">
          <strong>Landmarks:</strong> {emergencyProfile.landmarks}
        </p>
      )}
    </section>
  );
}
