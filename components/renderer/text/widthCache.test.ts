import { requestWidths, storeWidth } from './widthCache';

test('a key that another request measures is not measured again', () => {
  requestWidths(['shared'], jest.fn());
  expect(requestWidths(['shared', 'own'], jest.fn()).ownKeys).toEqual(['own']);
});

test('a request settles when another request has measured its last key', () => {
  const onSettled = jest.fn();
  requestWidths(['first', 'second'], jest.fn());
  requestWidths(['first', 'second'], onSettled);

  storeWidth('first', 1);
  expect(onSettled).not.toHaveBeenCalled();
  storeWidth('second', 1);
  expect(onSettled).toHaveBeenCalledTimes(1);
});

test('cancelling a request hands its keys to one that waits for them', () => {
  const owner = requestWidths(['abandoned'], jest.fn());
  let retry;
  requestWidths(['abandoned'], () => (retry = requestWidths(['abandoned'], jest.fn())));

  owner.cancel();

  expect(retry.ownKeys).toEqual(['abandoned']);
});
