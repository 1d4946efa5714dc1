import type { ConsolePage } from '../console-page';

export const responseTimePages: ConsolePage[] = [];
