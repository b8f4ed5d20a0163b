import { isPhoneMatch } from '../../lib/domain/search';
import { useIsNarrowScreen } from '../../lib/hooks/ui/useIsNarrowScreen';
import { formatPeople } from '../../lib/text/counts';
import { Row } from '../ui/Row';
import { HighlightedText } from './HighlightedText';
import { PartySizeTile } from './PartySizeTile';

/** A guest's party size, name and booking reference, then the phone if `query` matches it, and `detail`. */
export function GuestRow({ guest, query, detail, secondLine, ...rowProps }) {
  // A narrow screen omits the tile to widen the name, and fits one detail.
  const isNarrowScreen = useIsNarrowScreen();
  const details = detail || (isNarrowScreen && formatPeople(guest.party_size));

  return (
    <Row
      leading={!isNarrowScreen && <PartySizeTile partySize={guest.party_size} />}
      title={<HighlightedText text={guest.full_name} query={query} />}
      subtitle={
        <>
          <HighlightedText text={guest.booking_ref} query={query} />
          {query && isPhoneMatch(guest, query) && (
            <HighlightedText text={` · ${guest.phone}`} query={query} />
          )}
          {details && ` · ${details}`}
          {secondLine && `\n${secondLine}`}
        </>
      }
      subtitleLineCount={1}
      {...rowProps}
    />
  );
}
