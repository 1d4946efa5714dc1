import { useSyncExternalStore, type CSSProperties, type ReactElement } from 'react';

import type { PermissionName, PermissionStatus } from '../../frontend/src/adapters/platform';
import { colors } from '../../frontend/src/theme';
import { previewControls } from './controls';

const PERMISSION_NAMES: PermissionName[] = ['location', 'microphone', 'camera', 'notifications', 'contacts'];
const PERMISSION_STATUSES: PermissionStatus[] = ['undetermined', 'granted', 'denied', 'blocked'];
const LOCATION_PRESETS = {
  Soweto: { lat: -26.2485, lng: 27.854, accuracyM: 12 },
  Khayelitsha: { lat: -34.0405, lng: 18.6777, accuracyM: 15 },
  Umlazi: { lat: -29.9687, lng: 30.8843, accuracyM: 20 },
  Calvinia: { lat: -31.4707, lng: 19.776, accuracyM: 40 },
  'No fix': null,
};
/** About 55 m. */
const STEP_DEGREES = 0.0005;
const DIRECTIONS = { West: [0, -1], North: [1, 0], South: [-1, 0], East: [0, 1] } as const;

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

function Checkbox({ label, isChecked, onChange }: CheckboxProps): ReactElement {
  return (
    <label style={styles.setting}>
      {label}
      <input type="checkbox" checked={isChecked} onChange={(event) => onChange(event.target.checked)} />
    </label>
  );
}

interface ControlPanelProps {
  isSmallPhone: boolean;
  onSmallPhoneChange: (isSmallPhone: boolean) => void;
}

export function ControlPanel({ isSmallPhone, onSmallPhoneChange }: ControlPanelProps): ReactElement {
  const { isOnline, isWifi, location, permissions, appStatus } = useSyncExternalStore(
    previewControls.subscribe,
    previewControls.getState,
  );
  const events = useSyncExternalStore(previewControls.subscribeToEvents, previewControls.getEvents);

  const moveLocation = ([latSteps, lngSteps]: readonly [number, number]): void => {
    if (!location) return;
    previewControls.setLocation({
      ...location,
      lat: location.lat + latSteps * STEP_DEGREES,
      lng: location.lng + lngSteps * STEP_DEGREES,
    });
  };

  return (
    <aside style={styles.panel}>
      <h1 style={styles.title}>Simulated phone</h1>
      <Checkbox label="Online" isChecked={isOnline} onChange={previewControls.setOnline} />
      <Checkbox label="On Wi-Fi" isChecked={isWifi} onChange={previewControls.setWifi} />
      <Checkbox
        label="App in the background"
        isChecked={appStatus === 'background'}
        onChange={(isInBackground) => previewControls.setAppStatus(isInBackground ? 'background' : 'active')}
      />
      <Checkbox label="Small screen (320 × 568)" isChecked={isSmallPhone} onChange={onSmallPhoneChange} />

      <h2 style={styles.heading}>
        Location: {location ? `${location.lat.toFixed(4)}, ${location.lng.toFixed(4)}` : 'no fix'}
      </h2>
      <div style={styles.buttons}>
        {Object.entries(LOCATION_PRESETS).map(([name, preset]) => (
          <button key={name} style={styles.button} onClick={() => previewControls.setLocation(preset)}>
            {name}
          </button>
        ))}
      </div>
      <div style={styles.buttons}>
        {Object.entries(DIRECTIONS).map(([name, steps]) => (
          <button key={name} style={styles.button} disabled={!location} onClick={() => moveLocation(steps)}>
            {name}
          </button>
        ))}
      </div>

      <h2 style={styles.heading}>Permissions</h2>
      {PERMISSION_NAMES.map((name) => (
        <label key={name} style={styles.setting}>
          {name}
          <select
            value={permissions[name]}
            onChange={(event) => previewControls.setPermission(name, event.target.value as PermissionStatus)}
          >
            {PERMISSION_STATUSES.map((status) => (
              <option key={status}>{status}</option>
            ))}
          </select>
        </label>
      ))}

      <h2 style={styles.heading}>Handed to other apps</h2>
      {events.length === 0 && <span>Calls, links and SMS drafts appear here.</span>}
      {events
        .map(({ kind, detail }, index) => (
          <div key={index} style={styles.event}>
            <strong>{kind}</strong> {typeof detail === 'string' ? detail : JSON.stringify(detail)}
          </div>
        ))
        .reverse()}
    </aside>
  );
}

const styles = {
  panel: {
    boxSizing: 'border-box',
    width: 340,
    maxHeight: 'calc(100vh - 48px)',
    overflowY: 'auto',
    display: 'flex',
    flexDirection: 'column',
    gap: 8,
    padding: 24,
    borderRadius: 24,
    background: colors.surface,
    color: colors.text,
    accentColor: colors.primary,
    font: '14px system-ui, sans-serif',
  },
  title: { margin: '0 0 4px', fontSize: 18 },
  heading: { margin: '12px 0 0', fontSize: 13, color: colors.textMuted },
  setting: { display: 'flex', alignItems: 'center', justifyContent: 'space-between' },
  buttons: { display: 'flex', flexWrap: 'wrap', gap: 6 },
  button: {
    padding: '7px 12px',
    border: 0,
    borderRadius: 10,
    background: colors.tint,
    color: colors.primary,
    font: 'inherit',
    cursor: 'pointer',
  },
  event: { padding: 8, borderRadius: 8, background: colors.background, overflowWrap: 'anywhere' },
} satisfies Record<string, CSSProperties>;
