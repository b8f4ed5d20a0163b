import { Fragment } from 'react';

import { RowGroup } from '../ui/Card';
import { SectionTitle } from '../ui/SectionTitle';

export function SimilarGuests({ guests, renderRow }) {
  if (guests.length === 0) return null;
  return (
    <>
      <SectionTitle>Similar names on this tour</SectionTitle>
      <RowGroup>
        {guests.map((guest) => (
          <Fragment key={guest.id}>{renderRow(guest.id)}</Fragment>
        ))}
      </RowGroup>
    </>
  );
}
