import { useSyncExternalStore } from 'react';

export const audioContext = new AudioContext();

export function enableSound(): void {
  if (audioContext.state !== 'running') {
    void audioContext.resume();
  }
}

// A browser keeps audio suspended until the first gesture after a page load.
document.addEventListener('click', enableSound);
document.addEventListener('keydown', enableSound);

function subscribeToChanges(listener: () => void): () => void {
  audioContext.addEventListener('statechange', listener);
  return () => audioContext.removeEventListener('statechange', listener);
}

export function useIsSoundEnabled(): boolean {
  return useSyncExternalStore(subscribeToChanges, () => audioContext.state === 'running');
}

export function createAudioSource(samples: Float32Array, sampleRateHz: number): AudioBufferSourceNode {
  const buffer = new AudioBuffer({ length: samples.length, sampleRate: sampleRateHz });
  buffer.getChannelData(0).set(samples);
  return new AudioBufferSourceNode(audioContext, { buffer });
}
