import { describeInactiveQueue } from './inactiveQueues';

it.each([
  ['of another partner', { display_name: 'Marta Reis', partner_code: 'ATLANTIC' }],
  ['that is not recorded', null],
])('does not name an owner %s', (_description, owner) => {
  const { title } = describeInactiveQueue({ owner, actionCount: 2, partnerCode: 'HARBOUR' });

  expect(title).toBe('Another user has 2 unsent changes on this phone');
});
