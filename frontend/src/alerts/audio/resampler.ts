import type { PcmBuffer } from '../../adapters/alerts';

/**
 * Converts a stream of PCM buffers to one sample rate. Each output sample is the mean of the input
 * over its period, which also attenuates the frequencies that would alias.
 */
export class Resampler {
  private inputRateHz = 0;
  // Durations are integers in units of 1 / (inputRateHz * outputRateHz) s, so nothing drifts.
  private accumulatedDuration = 0;
  private weightedSum = 0;

  constructor(private readonly outputRateHz: number) {}

  resampleBuffer({ samples, sampleRateHz }: PcmBuffer): Int16Array {
    if (!Number.isInteger(sampleRateHz) || sampleRateHz <= 0) {
      throw new RangeError(`sampleRateHz=${sampleRateHz} is not a positive integer`);
    }
    if (sampleRateHz !== this.inputRateHz) {
      this.inputRateHz = sampleRateHz;
      this.accumulatedDuration = 0;
      this.weightedSum = 0;
    }

    const inputPeriod = this.outputRateHz;
    const outputPeriod = this.inputRateHz;
    const output: number[] = [];
    for (const sample of samples) {
      let remainingDuration = inputPeriod;
      while (remainingDuration > 0) {
        const duration = Math.min(remainingDuration, outputPeriod - this.accumulatedDuration);
        this.weightedSum += sample * duration;
        this.accumulatedDuration += duration;
        remainingDuration -= duration;
        if (this.accumulatedDuration === outputPeriod) {
          output.push(Math.round(this.weightedSum / outputPeriod));
          this.accumulatedDuration = 0;
          this.weightedSum = 0;
        }
      }
    }
    return Int16Array.from(output);
  }
}
