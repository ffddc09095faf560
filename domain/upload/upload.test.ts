import { applyUploadEvent, createUpload, type PreparedFile, type UploadEvent } from './upload';

const prepared: PreparedFile = {
  uri: 'file:///cache/2',
  thumbnailUri: null,
  metadata: { name: 'a.jpg', mimeType: 'image/jpeg', bytes: 100, width: 1, height: 1, durationSec: null },
};
const START_EVENTS: UploadEvent[] = [
  { type: 'prepare' },
  { type: 'prepared', prepared },
  { type: 'enqueue' },
  { type: 'send' },
];

const createSending = (...events: UploadEvent[]) =>
  [...START_EVENTS, ...events].reduce(applyUploadEvent, createUpload('id', 'a.heic', 'file:///cache/1'));
const createProgress = (sentBytes: number): UploadEvent => ({
  type: 'progress',
  progress: { sentBytes, bytesPerSec: null },
});

test('an upload is finishing from its last acknowledged byte', () => {
  expect(createSending(createProgress(99)).phase).toBe('sending');
  expect(createSending(createProgress(100)).phase).toBe('finishing');
});

test('progress that arrives after a failure is ignored', () => {
  const failed = createSending({ type: 'fail', error: new Error('dropped') });
  expect(applyUploadEvent(failed, createProgress(50))).toBe(failed);
});

test('a retry clears the error and keeps the prepared file and the progress', () => {
  const retried = createSending(createProgress(50), { type: 'fail', error: new Error('dropped') }, { type: 'retry' });
  expect(retried).toMatchObject({ phase: 'picked', error: null, prepared, progress: { sentBytes: 50 } });
});
