import { useController } from 'react-hook-form';

import { formatMatchCount } from '../../lib/text/guestList';
import { STATUS_TEXT } from '../../lib/text/statuses';
import { Field } from '../forms/Field';
import { GuestRow } from '../guestParts/GuestRow';
import { SearchQueryContext } from '../guestParts/HighlightedText';
import { StatusChip } from '../guestParts/StatusChip';
import { RowGroup } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { SearchField } from '../ui/SearchField';

const MAX_SUGGESTION_COUNT = 5;
const LABEL = 'Guest (optional)';

function describeSearch({ query, matches }) {
  if (!query) return 'Choose a guest to change their status. Leave empty for a note about the whole tour.';
  if (matches.length === 0) return 'No guest matches. Try part of the name or the reference.';
  if (matches.length === 1) return 'The note will be about this guest. Tap them to change their status too.';
  return matches.length > MAX_SUGGESTION_COUNT
    ? `${formatMatchCount(matches.length)}. Tap one, or keep typing to see the rest.`
    : 'Tap a guest to add them to this note.';
}

/** The note's guest: a search with its first matches, or the chosen guest. */
export function NoteGuestField({ form, search, selectedGuest, onSelect }) {
  const { fieldState } = useController({ control: form.control, name: 'guest_id' });
  const suggestions = search.matches.slice(0, MAX_SUGGESTION_COUNT);

  if (selectedGuest) {
    const trailing = (
      <>
        <StatusChip status={selectedGuest.status} />
        <Icon name="close" color="textMuted" />
      </>
    );
    return (
      <Field label={LABEL} errorMessage={fieldState.error?.message}>
        <RowGroup>
          <GuestRow
            guest={selectedGuest}
            trailing={trailing}
            aria-label={`${selectedGuest.full_name}, ${STATUS_TEXT[selectedGuest.status].label}. Remove from this note`}
            disabled={form.isLocked}
            onPress={() => onSelect(null)}
          />
        </RowGroup>
      </Field>
    );
  }
  return (
    <Field label={LABEL} hint={describeSearch(search)} errorMessage={fieldState.error?.message}>
      <SearchField
        label={LABEL}
        value={search.text}
        isOutlined
        readOnly={form.isLocked}
        onChangeText={search.setText}
      />
      {suggestions.length > 0 && (
        <SearchQueryContext value={search.query}>
          <RowGroup>
            {suggestions.map((guest) => (
              <GuestRow
                key={guest.id}
                guest={guest}
                trailing={<StatusChip status={guest.status} />}
                disabled={form.isLocked}
                onPress={() => onSelect(guest.id)}
              />
            ))}
          </RowGroup>
        </SearchQueryContext>
      )}
    </Field>
  );
}
