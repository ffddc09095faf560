import { createLatestValueSender } from './latestValueSender';

test('values given during a request collapse into the last one', async () => {
  const send = jest.fn(async () => undefined);
  const sendValue = createLatestValueSender(send);
  await Promise.all([1, 2, 3, 4].map((value) => sendValue(value)));
  expect(send.mock.calls).toEqual([[1], [4]]);
});

test('a failure drops the queued value, and the next value starts afresh', async () => {
  const send = jest.fn().mockRejectedValueOnce(new Error('timeout')).mockResolvedValue(undefined);
  const sendValue = createLatestValueSender(send);
  await expect(Promise.all([sendValue(1), sendValue(2)])).rejects.toThrow('timeout');
  await sendValue(3);
  expect(send.mock.calls).toEqual([[1], [3]]);
});
