import { ObservableValue } from '../../frontend/src/runtime/observable-value';
import type { PreviewControls, PreviewEvent, PreviewState } from './types';

const STORAGE_KEY = 'preview-state';

const INITIAL_STATE: PreviewState = {
  isOnline: true,
  isWifi: true,
  location: { lat: -26.2485, lng: 27.854, accuracyM: 12 },
  permissions: {
    location: 'undetermined',
    microphone: 'undetermined',
    camera: 'undetermined',
    notifications: 'undetermined',
    contacts: 'undetermined',
  },
  appStatus: 'active',
  pickedContact: { name: 'Lerato Mokoena', phoneNumbers: ['083 555 0192'] },
};

/** The state survives a reload, as a phone's settings survive an app restart. */
function createPreviewControls(): PreviewControls {
  const storedState = JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}') as Partial<PreviewState>;
  const state = new ObservableValue<PreviewState>({ ...INITIAL_STATE, ...storedState, appStatus: 'active' });
  const events = new ObservableValue<readonly PreviewEvent[]>([]);
  const updateState = (changes: Partial<PreviewState>): void => {
    const nextState = { ...state.get(), ...changes };
    localStorage.setItem(STORAGE_KEY, JSON.stringify(nextState));
    state.set(nextState);
  };
  return {
    getState: state.get,
    subscribe: state.subscribe,
    setOnline: (isOnline) => updateState({ isOnline }),
    setWifi: (isWifi) => updateState({ isWifi }),
    setLocation: (location) => updateState({ location }),
    setAppStatus: (appStatus) => updateState({ appStatus }),
    setPickedContact: (pickedContact) => updateState({ pickedContact }),
    setPermission(name, status) {
      updateState({ permissions: { ...state.get().permissions, [name]: status } });
      // On a phone, the change happens outside the app, which then becomes active again.
      if (state.get().appStatus === 'active') {
        updateState({ appStatus: 'inactive' });
        updateState({ appStatus: 'active' });
      }
    },
    recordEvent: (kind, detail) => events.set([...events.get(), { kind, detail }]),
    getEvents: events.get,
    subscribeToEvents: events.subscribe,
  };
}

/** Inside the phone frame, the app shares the controls of the page that holds the panel. */
export const previewControls: PreviewControls =
  window.parent === window ? createPreviewControls() : window.parent.nawePreview;

window.nawePreview = previewControls;
