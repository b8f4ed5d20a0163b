import { act, screen } from '@testing-library/react-native';

import { createFakeServer } from '../../support/fakeServer';
import { renderApp } from '../../support/renderApp';
import { fillField, pressButton } from '../../support/userActions';

let server;

beforeEach(() => {
  server = createFakeServer();
});

function changeGuideRole(role) {
  return act(async () =>
    server.sendRequestAs(server.supervisor, 'PATCH', `/staff/${server.guide.id}`, { role }),
  );
}

it('hides the Staff tab from a guide', async () => {
  await renderApp(server);

  expect(screen.queryByLabelText('Staff')).not.toBeOnTheScreen();
});

it('shows the Staff tab after a promotion', async () => {
  await renderApp(server);

  await changeGuideRole('supervisor');

  expect(await screen.findByLabelText('Staff')).toBeOnTheScreen();
});

it('announces the new role', async () => {
  await renderApp(server);

  await changeGuideRole('supervisor');

  expect(await screen.findByText('Your role is now Supervisor')).toBeOnTheScreen();
});

it('closes an edited supervisor form after a demotion', async () => {
  server.guide.role = 'supervisor';
  await renderApp(server, { initialUrl: '/staff' });
  await pressButton('Invite');
  await fillField('Full name', 'Lena Fischer');

  await changeGuideRole('guide');

  expect(await screen.findByText('No tours for this date.')).toBeOnTheScreen();
});
