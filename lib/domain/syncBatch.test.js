import { selectSyncBatch } from './syncBatch';

function buildQueue(guestIds) {
  return guestIds.map((guest_id, index) => ({ index, payload: { guest_id } }));
}

function listGuestIds(guestCount) {
  return Array.from({ length: guestCount }, (_, index) => `guest-${index}`);
}

function selectIndexes(guestIds, deferredIndex) {
  return selectSyncBatch(buildQueue(guestIds), ({ index }) => index === deferredIndex).map(
    ({ index }) => index,
  );
}

it('selects a short queue whole', () => {
  expect(selectIndexes(['a', 'b', 'a'])).toEqual([0, 1, 2]);
});

it('stops at 100 actions of different guests', () => {
  expect(selectIndexes(listGuestIds(150))).toHaveLength(100);
});

it('extends the batch to the last action of a guest in it', () => {
  expect(selectIndexes([...listGuestIds(120), 'guest-99', 'other'])).toHaveLength(121);
});

it('stops before a deferred action', () => {
  expect(selectIndexes(['a', 'b', 'c'], 1)).toEqual([0]);
});

it('stops before the first action of a guest with a deferred action', () => {
  expect(selectIndexes(['a', 'b', 'c', 'b'], 3)).toEqual([0]);
});

it('selects the first sequence alone when its prefix exceeds 500 actions', () => {
  expect(selectIndexes([...listGuestIds(600), 'guest-0'])).toEqual([0, 600]);
});
