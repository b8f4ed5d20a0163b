import { NOW } from '../../tests/support/builders';
import { formatAlertMessage } from '../text/alerts';
import { migrateRecord } from './recordMigrations';

it('keeps the event of a conflict alert of format version 1', () => {
  const winning_event = { actor_name: 'Tiago', to_status: 'rejected', at: NOW };
  const alert = {
    reason: 'overwritten',
    guest_name: 'Ana',
    to_status: 'checked_in',
    created_at: NOW,
    winning_event,
  };
  const data = { actions: [], alerts: [alert], dismissedNoticeIds: [] };

  const { alerts } = migrateRecord('queue/user-1', { format_version: 1, data });

  expect(formatAlertMessage(alerts[0], { timeZone: 'Europe/Lisbon' })).toBe(
    'Ana was rejected by Tiago at 08:14.',
  );
});

it('refuses an unknown format version', () => {
  expect(() => migrateRecord('preferences', { format_version: 99, data: {} })).toThrow('format_version=99');
});
