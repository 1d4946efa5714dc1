import type { Page } from '@playwright/test';

/** Implements the few calls that the pages make, and writes the map's centre into its container. */
const STUB_SCRIPT = `
  class Overlay { setOptions() {} }
  class StubMap {
    constructor(container) { this.container = container; }
    getBounds() {}
    setCenter({ lat, lng }) { this.container.textContent = 'Stub map at ' + lat + ',' + lng; }
  }
  google.maps.SymbolPath = { CIRCLE: 0 };
  google.maps.importLibrary = async () => ({ Map: StubMap, Circle: Overlay, Polyline: Overlay });
  google.maps.__ib__();
`;

/** Answers the Maps script request in the browser. Returns what each request would tell Google. */
export async function stubGoogleMaps(page: Page, behavior: 'load' | 'fail') {
  const requests: { url: string; referrer: string | undefined; pageUrl: string }[] = [];
  await page.route('https://maps.googleapis.com/**', async (route) => {
    const referrer = (await route.request().allHeaders()).referer;
    requests.push({ url: route.request().url(), referrer, pageUrl: page.url() });
    await (behavior === 'load'
      ? route.fulfill({ contentType: 'text/javascript', body: STUB_SCRIPT })
      : route.abort());
  });
  return requests;
}
