import type { StartFeature } from '../runtime/runtime';
import { getReportSender } from './report-sender';

export const startReports: StartFeature = (runtime) => getReportSender(runtime).start();
