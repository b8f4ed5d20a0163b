// Each schema lists only the fields that the app cannot start without. A record may hold others.
import * as v from 'valibot';

import { GUEST_STATUSES } from '../domain/transitions';

const guestStatus = v.picklist(GUEST_STATUSES);
const row = v.object({ id: v.string(), version: v.number() });
const tour = v.object({
  ...row.entries,
  name: v.string(),
  tour_date: v.string(),
  departure_at: v.string(),
  totals: v.object({}),
});
const guest = v.object({
  ...row.entries,
  full_name: v.string(),
  booking_ref: v.string(),
  status: guestStatus,
});
const pendingAction = v.object({
  client_event_id: v.string(),
  created_at: v.string(),
  attempts: v.number(),
  payload: v.object({ tour_id: v.string(), guest_id: v.string(), to_status: guestStatus }),
});

export const PREFERENCES_SCHEMA = v.object({
  deviceId: v.string(),
  partnerCode: v.string(),
  themeMode: v.picklist(['system', 'light', 'dark']),
});

export const ACCOUNT_SCHEMA = v.object({
  user: v.object({ id: v.string(), display_name: v.string() }),
  partner: v.object({ time_zone: v.string() }),
});

export const QUEUE_SCHEMA = v.object({
  actions: v.array(pendingAction),
  alerts: v.array(v.object({ id: v.string(), created_at: v.string(), to_status: guestStatus })),
  dismissedNoticeIds: v.array(v.string()),
});

export const TOUR_LIST_SCHEMA = v.object({ date: v.string(), tours: v.array(tour) });

export const TOUR_LISTS_HEAD_SCHEMA = v.object({
  tourDates: v.array(v.string()),
  inlineLists: v.optional(v.array(TOUR_LIST_SCHEMA)),
});

export const TOUR_PAGE_SCHEMA = v.object({
  guests: v.array(guest),
  events: v.array(row),
  manifests: v.array(row),
  notes: v.array(row),
});

export const TOUR_HEAD_SCHEMA = v.object({
  tour,
  deletedGuestIds: v.array(v.string()),
  lateChanges: v.array(v.object({ id: v.string(), guest_id: v.string(), to_status: guestStatus })),
  cursor: v.number(),
  pageIndexes: v.array(v.number()),
  inlinePage: v.optional(TOUR_PAGE_SCHEMA),
});
