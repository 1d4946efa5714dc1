import type { ConsolePage } from '../console-page';

export const reportPages: ConsolePage[] = [];
