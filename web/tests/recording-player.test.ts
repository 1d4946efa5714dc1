import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { decodeChunk } from '../src/console/sound/recording';
import { RecordingPlayer } from '../src/console/sound/recording-player';

const sources = vi.hoisted(() => [] as { startTime?: number; onended?: () => void }[]);

vi.mock('../src/console/sound/alarm', () => ({ setAlarmLowered: vi.fn() }));
vi.mock('../src/console/sound/audio-context', () => ({
  audioContext: { currentTime: 100 },
  createAudioSource() {
    const source = {
      startTime: 0,
      connect: vi.fn(),
      stop: vi.fn(),
      start: (time: number) => (source.startTime = time),
    };
    sources.push(source);
    return source;
  },
}));

function createChunks(...sequences: number[]) {
  return new Map(sequences.map((sequence) => [sequence, Buffer.alloc(8000).toString('base64')]));
}

function startPlayer(...sequences: number[]) {
  const onPosition = vi.fn();
  const player = new RecordingPlayer(onPosition);
  player.setChunks(createChunks(...sequences));
  player.play(0);
  return { player, onPosition };
}

beforeEach(() => {
  sources.length = 0;
  vi.useFakeTimers();
});

afterEach(() => vi.useRealTimers());

it('decodes the G.711 codes for silence and full scale', () => {
  const samples = decodeChunk(Buffer.from([0xff, 0x80, 0x00]).toString('base64'));

  expect([...samples].map((sample) => sample * 32_768)).toEqual([0, 32_124, -32_124]);
});

it('schedules chunks back to back and skips a missing one', () => {
  startPlayer(0, 1, 3);

  expect(sources.map(({ startTime }) => startTime)).toEqual([100, 101, 102]);
});

it('appends a live chunk without repeating earlier ones', () => {
  startPlayer(0).player.setChunks(createChunks(0, 1));

  expect(sources.map(({ startTime }) => startTime)).toEqual([100, 101]);
});

it('stops when no further chunk arrives', () => {
  const { onPosition } = startPlayer(0);

  sources[0]?.onended?.();
  vi.runAllTimers();

  expect(onPosition).toHaveBeenLastCalledWith(null);
});

it('plays nothing that arrives after stop', () => {
  const { player } = startPlayer(0);

  player.stop();
  player.setChunks(createChunks(0, 1));

  expect(sources).toHaveLength(1);
});
