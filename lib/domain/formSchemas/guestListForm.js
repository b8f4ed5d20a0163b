import * as v from 'valibot';

import { formatNumber } from '../digits';
import { readGuestTable } from '../pastedGuests/table';

const MAX_BOOKING_COUNT = 1000;

export const GUEST_LIST_FORM_SCHEMA = v.object({
  text: v.pipe(
    v.string(),
    v.rawCheck(({ dataset, addIssue }) => {
      const { rows } = readGuestTable(dataset.value);
      const bookingCount = rows.filter((row) => row.isBooking).length;
      if (rows.length === 0) addIssue({ message: 'Type or paste at least one booking.' });
      if (bookingCount > MAX_BOOKING_COUNT) {
        addIssue({
          message: `This list has ${formatNumber(bookingCount)} bookings, so nobody was added. Add up to ${formatNumber(MAX_BOOKING_COUNT)} at a time.`,
        });
      }
    }),
  ),
});
