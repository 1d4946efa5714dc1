import type { StartFeature } from '../runtime/runtime';

export const startEvidence: StartFeature = () => () => undefined;
