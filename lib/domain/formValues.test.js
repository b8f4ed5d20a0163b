import { selectUnsavedEdits } from './formValues';

const SENT_VALUES = { party_size: 2, booking_ref: null };
const STORED_ROW = { party_size: 2, booking_ref: 'K7M4QX' };

it('finds no edit in a value that the server generated', () => {
  expect(selectUnsavedEdits(STORED_ROW, SENT_VALUES, [SENT_VALUES])).toBeNull();
});

it('selects only the field that changed since the earlier request', () => {
  const values = { ...SENT_VALUES, party_size: 4 };

  expect(selectUnsavedEdits(STORED_ROW, values, [SENT_VALUES])).toEqual({ party_size: 4 });
});

it('finds no edit when the earlier request never arrived', () => {
  expect(selectUnsavedEdits(STORED_ROW, SENT_VALUES, [{ ...SENT_VALUES, party_size: 1 }])).toBeNull();
});
