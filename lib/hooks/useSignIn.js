import { useState } from 'react';
import { useStore } from 'zustand';

import { signInWithPasskey } from '../sync/passkeys';
import { useCommand } from './useCommand';
import { usePreference } from './usePreference';
import { useServices } from './useServices';
import { useSubmitForm } from './useSubmitForm';

/** Both ways to sign in. `error` is that of the latest attempt or, before any, why the last session ended. */
export function useSignIn() {
  const { signIn, publicApi, sessionStore } = useServices();
  const endReason = useStore(sessionStore, (state) => state.endReason);
  const [partnerCode] = usePreference('partnerCode');
  const [latestMethod, setLatestMethod] = useState('none');

  const form = useSubmitForm({
    defaultValues: { partner_code: partnerCode, username: '', current_password: '' },
    onSubmit({ current_password, ...account }) {
      setLatestMethod('password');
      return signIn(publicApi.signInWithPassword, { ...account, password: current_password });
    },
  });

  const passkeyCommand = useCommand(() => {
    setLatestMethod('passkey');
    return signInWithPasskey({ publicApi, signIn });
  });

  const errorByMethod = {
    none: endReason && { code: endReason },
    password: form.submitError,
    passkey: passkeyCommand.error,
  };
  return { form, passkeyCommand, error: errorByMethod[latestMethod] };
}
