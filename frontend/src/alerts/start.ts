import type { StartFeature } from '../runtime/runtime';

export const startAlerts: StartFeature = () => () => undefined;
