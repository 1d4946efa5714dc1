import type { StartFeature } from '../runtime/runtime';

export const startSettings: StartFeature = () => () => undefined;
