import type { StartFeature } from '../runtime/runtime';

export const startCheckIn: StartFeature = () => () => undefined;
