import { useState } from 'react';
import { useStore } from 'zustand';

import { SIGN_IN_FORM_SCHEMA } from '../../domain/formSchemas/accountForms';
import { usePreference } from '../session/usePreference';
import { useServices } from '../session/useServices';
import { useCommand } from '../ui/useCommand';
import { useSubmitForm } from './useSubmitForm';

/** Both ways to sign in. `error` is that of the latest attempt or, before any, why the last session ended. */
export function useSignIn() {
  const { sessionStore, signInWithPassword, signInWithPasskey } = useServices().sessionManager;
  const endReason = useStore(sessionStore, (state) => state.endReason);
  const [partnerCode] = usePreference('partnerCode');
  const [latestMethod, setLatestMethod] = useState('none');

  const form = useSubmitForm({
    schema: SIGN_IN_FORM_SCHEMA,
    defaultValues: { partner_code: partnerCode, username: '', current_password: '' },
    fieldAliases: { password: 'current_password' },
    onSubmit({ current_password, ...account }) {
      setLatestMethod('password');
      return signInWithPassword({ ...account, password: current_password });
    },
  });

  function submitPasskey() {
    setLatestMethod('passkey');
    return signInWithPasskey();
  }
  const passkeyCommand = useCommand(submitPasskey, { hasTimeout: false });

  const errorByMethod = {
    none: endReason && { code: endReason },
    password: form.submitError,
    passkey: passkeyCommand.error,
  };
  return { form, passkeyCommand, error: errorByMethod[latestMethod] };
}
