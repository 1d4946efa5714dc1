import type { StartFeature } from '../runtime/runtime';

export const startCases: StartFeature = () => () => undefined;
