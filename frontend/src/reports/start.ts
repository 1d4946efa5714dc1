import type { StartFeature } from '../runtime/runtime';

export const startReports: StartFeature = () => () => undefined;
