import type { ResponseTimeReport, ResponseTimes } from '../../web/src/api/generated';
import { signInToConsole } from '../support/console';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

function createTimes(onTimeCount: number, lateCount: number, noArrivalCount: number): ResponseTimes {
  const excludedCount = Math.round(onTimeCount / 4);
  const medianArrivalSeconds = Math.round(300 + (360 * lateCount) / (onTimeCount + lateCount));
  return {
    alertCount: onTimeCount + lateCount + noArrivalCount + excludedCount,
    onTimeCount,
    lateCount,
    noArrivalCount,
    excludedCount,
    medianAcknowledgementSeconds: 6 + (onTimeCount % 7),
    p90AcknowledgementSeconds: 24,
    medianArrivalSeconds,
    p90ArrivalSeconds: medianArrivalSeconds + 170,
  };
}

// The API cannot create alerts on earlier days, so the test supplies the reports.
const WEEK_REPORT: ResponseTimeReport = {
  targetSeconds: 480,
  total: createTimes(132, 35, 8),
  days: [
    createTimes(21, 3, 1),
    createTimes(13, 16, 4),
    createTimes(28, 7, 2),
    createTimes(17, 2, 0),
    createTimes(19, 0, 0),
    createTimes(16, 4, 1),
    createTimes(18, 3, 0),
  ].map((times, index) => ({ ...times, day: `2027-01-${17 - index}` })),
};
const EMPTY_REPORT: ResponseTimeReport = {
  ...WEEK_REPORT,
  total: { ...WEEK_REPORT.total, alertCount: 0 },
  days: [],
};

test.skip(({ language }) => language !== 'en', 'The console is in English only.');

test('response times', async ({ page, servers }) => {
  await page.route('**/staff/response-times?dayCount=7', (route) => route.fulfill({ json: WEEK_REPORT }));
  await page.route('**/staff/response-times?dayCount=1', (route) => route.fulfill({ json: EMPTY_REPORT }));
  await page.route('**/staff/response-times?dayCount=30', (route) => route.abort());
  await signInToConsole(page, servers.apiUrl, 'admin');

  await page.getByTestId('nav-response-times').click();
  await expect(page.getByTestId('response-times-day')).toHaveCount(7);
  await captureScreen(page, 'console-response-times');

  await page.getByTestId('period-1-button').click();
  await expect(page.getByText('No alerts in this period')).toBeVisible();
  await captureScreen(page, 'console-response-times-empty');

  await page.getByTestId('period-30-button').click();
  await expect(page.getByText('This did not load')).toBeVisible();
  await captureScreen(page, 'console-response-times-error');
});
