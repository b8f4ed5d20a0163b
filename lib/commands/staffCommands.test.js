import { randomUUID } from 'node:crypto';

import { arrangeCachedTour, settleTasks } from '../../tests/support/syncScenario';

let server;
let session;

beforeEach(async () => {
  const scenario = await arrangeCachedTour({ role: 'supervisor' });
  server = scenario.server;
  session = scenario.device.session;
  await session.staff.refreshStaff();
});

function listActiveUsernames() {
  const { rows: staffUsers } = session.stores.staffStore.getState();
  return staffUsers.filter((user) => user.active).map((user) => user.username);
}

it('adds an invited user from the response alone', async () => {
  const values = { username: 'rui', display_name: 'Rui Sá', email: 'rui@example.com', role: 'guide' };
  server.dropRequests('GET /staff');

  await session.staff.inviteStaffUser({ id: randomUUID() }, values);

  expect(listActiveUsernames()).toEqual(['ines', 'marta', 'tiago', 'rui']);
});

it('replaces an updated user from the response alone', async () => {
  server.dropRequests('GET /staff');

  await session.staff.updateStaffUser(server.guide.id, { active: false });

  expect(listActiveUsernames()).toEqual(['ines', 'tiago']);
});

it('removes an invited user whom the server has already deleted', async () => {
  server.dropRequests('GET /staff');
  server.refuseRequests('DELETE /staff/{user_id}', 'not_found');

  await session.staff.deleteInvitedUser(server.guide.id);

  expect(listActiveUsernames()).toEqual(['ines', 'tiago']);
});

it('refreshes the list on a user_changed message', async () => {
  session.sync.resumeSync();
  await settleTasks();

  server.sendRequestAs(server.supervisor, 'PATCH', `/staff/${server.secondGuide.id}`, { active: false });
  await settleTasks();

  expect(listActiveUsernames()).toEqual(['ines', 'marta']);
});
