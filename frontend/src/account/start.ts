import type { StartFeature } from '../runtime/runtime';
import { watchStore } from '../store/watch-store';

export const startAccount: StartFeature = ({ store, i18n }) =>
  watchStore(
    store,
    (state) => state.account.language,
    (language) => void i18n.changeLanguage(language),
  );
