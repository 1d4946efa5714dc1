let offsetMs = 0;

/** Ages and timers use the server's clock, because the browser's may be wrong. */
export function syncServerClock(serverTime: string): void {
  offsetMs = Date.parse(serverTime) - Date.now();
}

export function getServerNowMs(): number {
  return Date.now() + offsetMs;
}
