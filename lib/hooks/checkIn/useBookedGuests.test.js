import { renderHook } from '@testing-library/react-native';

import { useBookedGuests } from './useBookedGuests';

it('lists a newly booked guest before the earlier ones', () => {
  const earlierGuest = { id: 'guest-1', status: 'booked' };
  const { result, rerender } = renderHook(useBookedGuests, { initialProps: [earlierGuest] });

  rerender([earlierGuest, { id: 'guest-2', status: 'booked' }]);

  expect(result.current.bookedGuests.map((guest) => guest.id)).toEqual(['guest-2', 'guest-1']);
});
