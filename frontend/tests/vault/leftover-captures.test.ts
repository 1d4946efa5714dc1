import { createBytes, createPhone, MEBIBYTE, TestPhone } from './test-phone';

const MODIFIED_AT = '2027-01-09T21:15:00.000Z';
const VIDEO_URI = 'file:///cache/Camera/1.mp4';

it.each([
  ['Camera/1.jpg', 'photo'],
  ['Camera/1.mp4', 'video'],
  ['Camera/1.mov', 'video'],
  ['Audio/1.aac', 'audio'],
  ['ExpoAudio/1.aac', 'audio'],
])('saves %s, which a killed app left, with the time of its last write', async (path, type) => {
  const phone = await createPhone();
  phone.files.contents.set(`file:///cache/${path}`, createBytes(10));
  jest.spyOn(phone.files, 'getModificationTimeMs').mockResolvedValue(Date.parse(MODIFIED_AT));
  await phone.start();
  expect(phone.findUri(path)).toBeUndefined();
  await phone.unlock();
  expect(await phone.vault.evidence.list()).toMatchObject([
    { type, origin: 'captured', capturedAt: MODIFIED_AT, sizeBytes: 10 },
  ]);
});

it('keeps a capture across starts until the disk has space for it', async () => {
  const phone = await createPhone();
  phone.files.contents.set(VIDEO_URI, createBytes(MEBIBYTE));
  phone.files.capacityBytes = 2 * MEBIBYTE;
  await phone.start();
  phone.files.capacityBytes = Infinity;
  await phone.start();
  await phone.unlock();
  expect(await phone.vault.evidence.list()).toHaveLength(1);
});

it('saves a capture once if its save had begun', async () => {
  const phone = await createPhone();
  phone.files.contents.set(VIDEO_URI, createBytes(10));
  phone.files.remainingMutationCount = 7;
  await Promise.allSettled([phone.saveFile(createBytes(1), { content: { uri: VIDEO_URI }, title: 'Door' })]);
  phone.files.remainingMutationCount = Infinity;
  await phone.start();
  await phone.unlock();
  expect(await phone.vault.evidence.list()).toMatchObject([{ title: 'Door' }]);
});

it('removes an empty capture', async () => {
  const phone = await createPhone();
  phone.files.contents.set(VIDEO_URI, new Uint8Array());
  await phone.start();
  expect(phone.findUri(VIDEO_URI)).toBeUndefined();
});

it('removes a capture if the phone has no vault', async () => {
  const phone = new TestPhone();
  phone.files.contents.set(VIDEO_URI, createBytes(10));
  await phone.start();
  expect(phone.findUri(VIDEO_URI)).toBeUndefined();
});
