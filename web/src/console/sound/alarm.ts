import { useEffect } from 'react';

import { audioContext, createAudioSource } from './audio-context';

const SAMPLE_RATE_HZ = 16_000;
const TONE_DURATION_SECONDS = 0.2;
const FULL_VOLUME = 0.6;
const LOWERED_VOLUME = 0.06;

/** One frequency in hertz per 200 ms; 0 is silence. */
const PATTERNS = {
  alert: [988, 740, 988, 740, 0, 0, 0, 0],
  fault: [330, 262, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0],
};

const alarmGain = new GainNode(audioContext, { gain: FULL_VOLUME });
alarmGain.connect(audioContext.destination);

function synthesizePattern(frequenciesHz: readonly number[]): Float32Array {
  const toneLength = SAMPLE_RATE_HZ * TONE_DURATION_SECONDS;
  return Float32Array.from({ length: toneLength * frequenciesHz.length }, (_value, index) => {
    const frequencyHz = frequenciesHz[Math.floor(index / toneLength)] ?? 0;
    const envelope = Math.sin((Math.PI * (index % toneLength)) / toneLength);
    return envelope * Math.sin((2 * Math.PI * frequencyHz * index) / SAMPLE_RATE_HZ);
  });
}

/** Keeps the alarm audible but quiet while a dispatcher listens to a recording. */
export function setAlarmLowered(isLowered: boolean): void {
  alarmGain.gain.value = isLowered ? LOWERED_VOLUME : FULL_VOLUME;
}

/** Loops on the audio thread, because a hidden tab's timers are throttled. */
export function useAlarmSound(pattern: keyof typeof PATTERNS | null): void {
  useEffect(() => {
    if (!pattern) {
      return;
    }
    const source = createAudioSource(synthesizePattern(PATTERNS[pattern]), SAMPLE_RATE_HZ);
    source.loop = true;
    source.connect(alarmGain);
    source.start();
    return (): void => source.stop();
  }, [pattern]);
}
