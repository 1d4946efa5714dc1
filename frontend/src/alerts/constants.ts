export const HOLD_DURATION_MS = 5_000;
/** A shaking finger may drift this many points from the control without ending the hold. */
export const HOLD_RETENTION_OFFSET = 120;
export const CANCEL_WINDOW_MS = 10_000;
export const PING_INTERVAL_MS = 10_000;
/** Time without a link to the server after which the SMS fallback starts. */
export const FALLBACK_DELAY_MS = 10_000;
export const ARRIVAL_TARGET_MINUTES = 8;

export const AUDIO_SAMPLE_RATE_HZ = 8_000;
/** One chunk holds one second of audio. */
export const RECORDING_CHUNK_COUNT = 20;
