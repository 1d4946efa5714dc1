import './tracking.css';

import { syncServerClock } from '../connection/server-clock';
import { getMapsApiKey, loadStreetMap, type StreetMap } from '../map/street-map';
import { drawTrail } from '../map/trail-drawing';
import { followAlert } from './follow-alert';
import { getElement, setText } from './elements';
import { createTranslator, isPageLanguage, type MessageKey, type PageLanguage } from './messages';
import { applyUpdate, INITIAL_STATE, type PageState } from './page-state';
import { isPositionStale, renderLabels, renderPage } from './render';

const RENDER_INTERVAL_MS = 1000;
const ADDRESS_WITHOUT_TOKEN = '/t/map';

const historyState = history.state as { token?: string } | null;
const token = historyState?.token ?? location.pathname.split('/')[2] ?? '';
const languageSelect = getElement<HTMLSelectElement>('language');
const showMapButton = getElement('show-map');

let state = INITIAL_STATE;
let translate = createTranslator('en');
let isLanguageChosen = false;
let streetMap: StreetMap | undefined;
let mapMessage: MessageKey | undefined;
let drawnTrailKey = '';

function renderTrail(): void {
  const position = state.trail[state.trail.length - 1];
  const isStale = position ? isPositionStale(position) : false;
  const trailKey = [position?.at, state.trail.length, isStale, innerWidth, Boolean(streetMap)].join();
  if (trailKey !== drawnTrailKey) {
    drawnTrailKey = trailKey;
    drawTrail(getElement<SVGSVGElement>('trail'), state.trail, isStale);
    streetMap?.showTrail(state.trail, isStale);
  }
}

function refreshPage(): void {
  renderPage(state, translate);
  setText('map-message', mapMessage ? translate(mapMessage) : '');
  getElement('street-map').hidden = !streetMap;
  renderTrail();
}

function setState(nextState: PageState): void {
  state = nextState;
  refreshPage();
}

function setLanguage(language: PageLanguage): void {
  translate = createTranslator(language);
  languageSelect.value = document.documentElement.lang = language;
  renderLabels(translate);
  refreshPage();
}

function setStreetMap(nextStreetMap: StreetMap | undefined, message?: MessageKey): void {
  streetMap = nextStreetMap;
  mapMessage = message;
  refreshPage();
}

languageSelect.addEventListener('change', () => {
  if (isPageLanguage(languageSelect.value)) {
    isLanguageChosen = true;
    setLanguage(languageSelect.value);
  }
});

showMapButton.hidden = getMapsApiKey() === '';
showMapButton.addEventListener('click', () => {
  // Google's script reports the page's address, so the token leaves the address first.
  history.replaceState({ token }, '', ADDRESS_WITHOUT_TOKEN);
  showMapButton.hidden = true;
  setStreetMap(undefined, 'mapLoading');
  loadStreetMap(getElement('street-map'), setStreetMap, () => setStreetMap(undefined, 'mapFailed'));
});

followAlert(token, {
  onUpdate(update): void {
    syncServerClock(update.serverTime);
    setState(applyUpdate(state, update));
    if (!isLanguageChosen) {
      isLanguageChosen = true;
      setLanguage(update.alert.language);
    }
  },
  onLoss: () => setState({ ...state, connection: 'lost' }),
  onRefusal: () => setState({ ...INITIAL_STATE, connection: 'refused' }),
});

const browserLanguage = navigator.language.slice(0, 2);
setLanguage(isPageLanguage(browserLanguage) ? browserLanguage : 'en');
setInterval(refreshPage, RENDER_INTERVAL_MS);

// Last, so that an engine that fails on any line above still offers the basic page.
getElement('basic-links').hidden = true;
languageSelect.hidden = false;
