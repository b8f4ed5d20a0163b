import { getButton } from './checkInActions';

/** Gives `page` a virtual authenticator that always verifies the user, and enrolls it from Your account. */
export async function enrollVirtualPasskey(page) {
  const cdpSession = await page.context().newCDPSession(page);
  await cdpSession.send('WebAuthn.enable');
  await cdpSession.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });

  await getButton(page, 'Add a passkey').click();
  await getRemovePasskeyButton(page).waitFor();
}

export function getRemovePasskeyButton(page) {
  return page.getByRole('button', { name: /^Remove \w+ passkey$/ });
}
