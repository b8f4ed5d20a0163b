import { buildGuestTimeline } from '../../lib/domain/guestTimeline';
import { useAccount } from '../../lib/hooks/session/useAccount';
import { useIsSyncDelayed } from '../../lib/hooks/session/useSyncStatus';
import { describeEventDetails, STATUS_TEXT } from '../../lib/text/statuses';
import { STATUS_APPEARANCE } from '../../lib/theme';
import { CardSegment } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { TimelineEntry } from './TimelineEntry';

function StatusTile({ status }) {
  const { icon, tone } = STATUS_APPEARANCE[status];
  return <IconTile icon={icon} tone={tone} />;
}

function EventEntry({ event, note }) {
  const isSyncDelayed = useIsSyncDelayed();
  return (
    <TimelineEntry
      marker={<StatusTile status={event.to_status} />}
      title={STATUS_TEXT[event.to_status].historyTitle}
      // The reject reason of an override is the start of its note.
      details={describeEventDetails(
        note ? { ...event, reject_reason: null } : event,
        event.isPending && isSyncDelayed,
      )}
      noteText={note?.text}
      instant={event.at}
    />
  );
}

function NoteEntry({ note }) {
  return (
    <TimelineEntry
      marker={<IconTile icon="document-text" tone="neutral" />}
      title="Override note"
      details={note.actor_name}
      noteText={note.text}
      instant={note.at}
    />
  );
}

/** Status changes and override notes, newest first, then the booking. */
export function GuestTimeline({ guest, tourView }) {
  const { user } = useAccount();
  const entries = buildGuestTimeline(tourView, guest.id, user.display_name);

  return (
    <CardSegment isFirst isLast>
      {entries.map(({ id, event, note }) =>
        event ? <EventEntry key={id} event={event} note={note} /> : <NoteEntry key={id} note={note} />,
      )}
      <TimelineEntry
        marker={<StatusTile status="booked" />}
        title="Booked"
        details={entries.length === 0 ? 'No changes or notes yet' : 'Added to this tour'}
        instant={guest.created_at}
        isLast
      />
    </CardSegment>
  );
}
