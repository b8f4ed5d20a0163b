import { randomUUID } from 'node:crypto';

import { getButton } from './checkInActions';

export async function submitCloseForm(page) {
  await page.getByLabel('Type CLOSE to confirm').fill('CLOSE');
  await getButton(page, 'Mark no-show & close').click();
}

/** Adds a note through the API of `user`. */
export function createOverrideNote(user, manifest, fields) {
  return user.api.createOverrideNote(manifest.id, {
    id: randomUUID(),
    text: 'Train was delayed. Joined the group at the Queluz stop.',
    ...fields,
  });
}
