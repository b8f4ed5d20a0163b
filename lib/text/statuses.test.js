import { buildStatusEvent } from '../../tests/support/builders';
import { describeEventDetails } from './statuses';

it.each([
  [{ method: 'scan' }, 'Scanned by Marta Reis'],
  [{ method: 'close' }, 'Manifest closed by Marta Reis'],
  [{ method: 'override' }, 'Override note · Marta Reis'],
  [{ reject_reason: 'No ID' }, 'By hand · Marta Reis\nReason: No ID'],
  [{ lat: 0, lng: -9.139412 }, 'By hand · Marta Reis\nLocation 0.0000, -9.1394'],
])('describes an event with %j', (eventFields, expectedText) => {
  expect(describeEventDetails(buildStatusEvent(eventFields))).toBe(expectedText);
});

it('adds a line for an event that is waiting to sync', () => {
  expect(describeEventDetails(buildStatusEvent(), true)).toBe('By hand · Marta Reis\nWaiting to sync');
});
