import type { StartFeature } from '../runtime/runtime';

export const startVault: StartFeature = () => () => undefined;
