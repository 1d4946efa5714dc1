import type { FakeAdapters } from '../support/runtime';
import { restartEngine, setOnline, setUpAlertTests, startEngine } from './support';

setUpAlertTests();

function getStoredChunkCount({ platform }: FakeAdapters) {
  return [...platform.keyValueStorage.items.keys()].filter((key) => key.includes('alert-audio')).length;
}

async function recordOffline(durationMs: number) {
  const context = await startEngine();
  setOnline(context.adapters, false);
  await context.holdAndRaise();
  await jest.advanceTimersByTimeAsync(durationMs);
  return context;
}

it('sends the audio that was unsent when the app was killed, in order and without the PIN', async () => {
  const { adapters, runtime, server, appendChunk } = await recordOffline(12_000);
  await restartEngine(runtime);
  setOnline(adapters, true);
  await jest.advanceTimersByTimeAsync(0);
  const sentChunks = server.getReceivedEvents('audio.chunk');
  expect(sentChunks).toHaveLength(12);
  expect(sentChunks.map(({ sequence, samples }) => [sequence, samples])).toEqual(
    appendChunk.mock.calls.map(([{ sequence, muLaw }]) => [sequence, muLaw]),
  );
});

it('deletes each stored chunk once the server has it', async () => {
  const { adapters } = await recordOffline(21_000);
  expect(getStoredChunkCount(adapters)).toBe(20);
  setOnline(adapters, true);
  await jest.advanceTimersByTimeAsync(0);
  expect(getStoredChunkCount(adapters)).toBe(0);
});

it('deletes stored chunks that belong to no alert', async () => {
  const { adapters, runtime } = await startEngine();
  await runtime.storage.setItem('persist:alert-audio:unknown:0', 'AAAA');
  await restartEngine(runtime);
  await jest.advanceTimersByTimeAsync(0);
  expect(getStoredChunkCount(adapters)).toBe(0);
});

it('deletes unsent audio at a restart more than a day later', async () => {
  const { adapters, runtime } = await recordOffline(21_000);
  jest.setSystemTime(Date.now() + 25 * 3_600_000);
  await restartEngine(runtime);
  await jest.advanceTimersByTimeAsync(0);
  expect(getStoredChunkCount(adapters)).toBe(0);
});

it('streams the audio when storage is full', async () => {
  const { adapters, holdAndRaise, server } = await startEngine();
  jest.spyOn(adapters.platform.keyValueStorage, 'setItem').mockRejectedValue(new Error('Disk full'));
  await holdAndRaise();
  await jest.advanceTimersByTimeAsync(21_000);
  expect(server.getReceivedEvents('audio.chunk')).toHaveLength(20);
});
