/**
 * Logs a failure that has no screen to show it. Only the error's name is logged, because a
 * message can hold a phone number, a token or a coordinate.
 */
export function logError(operation: string, error: unknown): void {
  console.warn(`${operation} failed: ${error instanceof Error ? error.name : typeof error}`);
}
