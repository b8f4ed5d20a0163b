import * as fc from 'fast-check';

import { buildGuest, buildLateChange, buildStatusEvent, buildTour, NOW } from '../../tests/support/builders';
import { buildAction, buildDelta } from '../../tests/support/syncBuilders';
import { buildTourView, createTourRecord, hasDivergedFrom, mergeDelta, mergeRows } from './tourRecord';

const tour = buildTour({ version: 5 });
const guest = buildGuest({ party_size: 4, version: 3 });
const record = mergeDelta(createTourRecord(tour, NOW), buildDelta(tour, { guests: [guest] }), NOW);

describe('mergeRows', () => {
  it('keeps the highest version of a guest in any order of arrival', () => {
    const property = fc.property(fc.shuffledSubarray([2, 6, 7, 8, 9], { minLength: 5 }), (versions) => {
      const responses = versions.map((version) => ({ guests: [{ ...guest, version }] }));
      expect(responses.reduce(mergeRows, record).guests).toMatchObject([{ version: 9 }]);
    });

    fc.assert(property, { seed: 1 });
  });

  it('does not advance the cursor', () => {
    expect(mergeRows(record, { tour: { ...tour, version: 9 } }).cursor).toBe(5);
  });

  it('ignores an unknown guest at the cursor', () => {
    expect(mergeRows(record, { guests: [buildGuest({ version: 5 })] }).guests).toEqual([guest]);
  });

  it('removes a deleted guest', () => {
    expect(mergeRows(record, { deleted_guest_ids: [guest.id] }).guests).toEqual([]);
  });

  it('does not restore a deleted guest from a late response above the cursor', () => {
    const recordAfterDeletion = mergeRows(record, { deleted_guest_ids: [guest.id] });

    expect(mergeRows(recordAfterDeletion, { guests: [{ ...guest, version: 6 }] }).guests).toEqual([]);
  });

  it('removes the events of a deleted guest', () => {
    const otherEvent = buildStatusEvent();
    const events = [buildStatusEvent({ guest_id: guest.id }), otherEvent];

    expect(mergeRows({ ...record, events }, { deleted_guest_ids: [guest.id] }).events).toEqual([otherEvent]);
  });

  it('stores an event once when it arrives twice', () => {
    const rows = { events: [buildStatusEvent()] };

    expect(mergeRows(mergeRows(record, rows), rows).events).toHaveLength(1);
  });

  it.each([
    [null, 8],
    [{ version: 6 }, 8],
    [{ version: 9 }, 9],
  ])('merges the manifest %j into version 8 as version %i', (manifest, expectedVersion) => {
    const closedRecord = { ...record, manifest: { version: 8 } };

    expect(mergeRows(closedRecord, { manifest }).manifest.version).toBe(expectedVersion);
  });
});

describe('mergeDelta', () => {
  it.each([
    [9, 9],
    [4, 5],
  ])('moves the cursor 5 with a delta of version %i to %i', (version, expectedCursor) => {
    expect(mergeDelta(record, buildDelta({ ...tour, version }), NOW).cursor).toBe(expectedCursor);
  });

  it('keeps a cached tour that is newer than the delta’s', () => {
    expect(mergeDelta(record, buildDelta({ ...tour, version: 4 }), NOW).tour).toBe(tour);
  });

  it('takes the delta’s tour when the versions are equal', () => {
    expect(mergeDelta(record, buildDelta({ ...tour, name: 'Renamed' }), NOW).tour.name).toBe('Renamed');
  });
});

it('does not take the replayed event of a deleted guest for a restore', () => {
  const recordAfterDeletion = mergeRows(record, { deleted_guest_ids: [guest.id] });
  const event = buildStatusEvent({ guest_id: guest.id, version: 4 });

  expect(hasDivergedFrom(recordAfterDeletion, [event])).toBe(false);
});

it('lists a new guest in name order in a tour view', () => {
  const newGuest = buildGuest({ full_name: 'Ana de la Cruz', version: 6 });

  const { guests } = buildTourView(mergeRows(record, { guests: [newGuest] }), []);

  expect(guests).toEqual([newGuest, guest]);
});

it('counts pending actions in the totals of a tour view', () => {
  const { totals } = buildTourView(record, [buildAction(guest, 'checked_in')]);

  expect(totals).toMatchObject({ booked: 0, checked_in: 1, pax_checked_in: 4 });
});

it('ignores the late changes of a delta that is older than the cursor', () => {
  const closedTour = buildTour({ status: 'closed', version: 9 });
  const record = mergeDelta(createTourRecord(closedTour), buildDelta(closedTour));
  const olderDelta = buildDelta(
    { ...closedTour, version: 8 },
    { late_changes: [buildLateChange(buildGuest())] },
  );

  expect(mergeDelta(record, olderDelta).lateChanges).toEqual([]);
});
