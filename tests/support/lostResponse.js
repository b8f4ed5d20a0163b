import { screen } from '@testing-library/react-native';

import { advanceTime } from './deviceEvents';

export const UNCONFIRMED_TEXT = /^Couldn’t confirm that this was saved/;

/** The server applies the request of `submit()` to `route`, and is unreachable until the app has reported it. */
export async function submitWithLostResponse(server, route, submit) {
  server.dropSocketMessages();
  server.dropResponses(route, { times: 1, onDrop: () => server.setReachable(false) });
  await submit();
  await screen.findByText(UNCONFIRMED_TEXT);
  server.setReachable(true);
}

/** Advances to the app's next lookup of an unconfirmed save. */
export function waitForSaveLookup() {
  return advanceTime(3000);
}
