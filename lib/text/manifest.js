import { calculateOverriddenHeadCount } from '../domain/overrides';
import { GUEST_STATUSES } from '../domain/transitions';
import { formatCount, formatPeople } from './counts';
import { formatFullTimestamp, formatTimestampPhrase, formatTimeZone } from './dates';
import { joinDetails } from './details';
import { STATUS_TEXT } from './statuses';

export function describeClose(manifest, clock) {
  return `Closed ${formatTimestampPhrase(manifest.closed_at, clock)} by ${manifest.closed_by_name}`;
}

function formatStatusSection(manifest, status) {
  const guests = manifest.guests.filter((guest) => guest.status === status);
  if (guests.length === 0) return [];
  return [
    `${STATUS_TEXT[status].label} (${formatCount(guests.length, 'booking')})`,
    ...guests.map((guest) => `- ${guest.name}, ${formatPeople(guest.party_size)}`),
  ];
}

function formatNoteLine(note, timeZone) {
  const change =
    note.new_status && `${STATUS_TEXT[note.from_status].label} → ${STATUS_TEXT[note.new_status].label}`;
  const source = `${note.actor_name}, ${formatFullTimestamp(note.at, timeZone)}`;
  return `- ${joinDetails(note.guest_name, change, note.text)} (${source})`;
}

/** The manifest as plain text, for the share sheet. */
export function formatManifestText(tourView, timeZone) {
  const { tour, manifest, notes } = tourView;
  const overriddenHeadCount = calculateOverriddenHeadCount(tourView);
  const sections = [
    [
      `Manifest: ${tour.name}`,
      `Departure: ${formatFullTimestamp(tour.departure_at, timeZone)} (${formatTimeZone(timeZone)})`,
      `Closed: ${formatFullTimestamp(manifest.closed_at, timeZone)} by ${manifest.closed_by_name}`,
      `Checked in at close: ${manifest.totals.pax_checked_in} of ${formatPeople(manifest.totals.pax_expected)}`,
      ...(overriddenHeadCount !== null ? [`With overrides: ${formatPeople(overriddenHeadCount)}`] : []),
    ],
    ...GUEST_STATUSES.map((status) => formatStatusSection(manifest, status)),
    notes.length > 0 ? ['Override notes', ...notes.map((note) => formatNoteLine(note, timeZone))] : [],
  ];
  return sections
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}
