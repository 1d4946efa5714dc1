import type {
  AppStatus,
  PermissionName,
  PermissionStatus,
  PickedContact,
} from '../../frontend/src/adapters/platform';

interface PreviewLocation {
  lat: number;
  lng: number;
  accuracyM: number;
}

export interface PreviewState {
  isOnline: boolean;
  isWifi: boolean;
  /** Null means no fix. */
  location: PreviewLocation | null;
  /** A prompt grants an `undetermined` permission and leaves any other status as it is. */
  permissions: Record<PermissionName, PermissionStatus>;
  appStatus: AppStatus;
  /** What the contact picker returns. */
  pickedContact: PickedContact | null;
}

/** Something that a phone would hand to another app, such as an SMS draft or a link. */
export interface PreviewEvent {
  kind: string;
  detail: unknown;
}

/** The simulated device. The panel, the stand-ins and Playwright all use this one object. */
export interface PreviewControls {
  getState: () => PreviewState;
  subscribe: (listener: (state: PreviewState) => void) => () => void;
  setOnline: (isOnline: boolean) => void;
  setWifi: (isWifi: boolean) => void;
  setLocation: (location: PreviewLocation | null) => void;
  setPermission: (name: PermissionName, status: PermissionStatus) => void;
  setAppStatus: (appStatus: AppStatus) => void;
  setPickedContact: (pickedContact: PickedContact | null) => void;
  recordEvent: (kind: string, detail: unknown) => void;
  getEvents: () => readonly PreviewEvent[];
  subscribeToEvents: (listener: () => void) => () => void;
}

declare global {
  interface Window {
    nawePreview: PreviewControls;
    /** Fills the open vault with sample records. */
    seedNaweVault: (itemCount: number) => Promise<void>;
  }
}
