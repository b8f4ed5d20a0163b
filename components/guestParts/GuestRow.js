import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { isPhoneMatch } from '../../lib/domain/search';
import { useIsLargeText } from '../../lib/hooks/ui/useIsLargeText';
import { useIsNarrowScreen } from '../../lib/hooks/ui/useIsNarrowScreen';
import { formatPeople } from '../../lib/text/counts';
import { SPACING } from '../../lib/theme';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { HighlightedText, SearchQueryContext } from './HighlightedText';
import { PartySizeTile } from './PartySizeTile';

// A reference and a remark with more characters do not fit on one line.
const MAX_SHARED_LINE_LENGTH = 22;

/** It has its own line, because a long reference fills the subtitle. */
function MatchedPhone({ guest }) {
  const query = useContext(SearchQueryContext);
  if (!query || !isPhoneMatch(guest, query)) return null;

  return (
    <Text variant="caption" color="textMuted">
      <HighlightedText text={guest.phone} />
    </Text>
  );
}

/**
 * A guest's party size, name, booking reference, remark and `detail`, and the phone if a search matches it.
 * `summary` replaces the reference, and `leadingControl` replaces the party size. `footnote` replaces the lines
 * of the phone and the remark. With large text, `trailing` stands under the texts.
 */
export function GuestRow({ guest, summary, detail, leadingControl, footnote, trailing, ...rowProps }) {
  // A narrow screen omits the tile to widen the name, and fits one detail.
  const isNarrowScreen = useIsNarrowScreen();
  const isTrailingStacked = useIsLargeText() && Boolean(trailing);
  const details = detail || (isNarrowScreen && !leadingControl && formatPeople(guest.party_size));
  const isRemarkInline =
    !isNarrowScreen && `${guest.booking_ref}${guest.remark ?? ''}`.length <= MAX_SHARED_LINE_LENGTH;
  const remark = guest.remark && (
    <Text variant="label" color="booked" numberOfLines={isRemarkInline ? undefined : 1}>
      <HighlightedText text={guest.remark} />
    </Text>
  );

  return (
    <Row
      leading={!isNarrowScreen && !leadingControl && <PartySizeTile partySize={guest.party_size} />}
      leadingControl={leadingControl}
      title={<HighlightedText text={guest.full_name} />}
      subtitle={
        <>
          {summary ?? <HighlightedText text={guest.booking_ref} />}
          {remark && isRemarkInline && <> · {remark}</>}
          {details && ` · ${details}`}
        </>
      }
      subtitleLineCount={1}
      footnote={
        <>
          {footnote ?? (
            <>
              <MatchedPhone guest={guest} />
              {!isRemarkInline && remark}
            </>
          )}
          {isTrailingStacked && <View style={styles.stackedTrailing}>{trailing}</View>}
        </>
      }
      trailing={!isTrailingStacked && trailing}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  stackedTrailing: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: SPACING.xs,
  },
});
