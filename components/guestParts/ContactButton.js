import { openURL } from 'expo-linking';

import { showToast } from '../../lib/feedback/toasts';
import { logError } from '../../lib/logging/logger';
import { IconButton } from '../ui/IconButton';

const CONTACT_METHODS = {
  call: {
    scheme: 'tel',
    icon: 'call-outline',
    verb: 'Call',
    failureMessage: 'The call couldn’t be started.',
  },
  text: {
    scheme: 'sms',
    icon: 'chatbubble-outline',
    verb: 'Text',
    failureMessage: 'This device can’t send texts.',
  },
};

/** `method` is 'call' or 'text'. */
export function ContactButton({ guest, method }) {
  const { scheme, icon, verb, failureMessage } = CONTACT_METHODS[method];

  function handlePress() {
    openURL(`${scheme}:${guest.phone}`).catch((error) => {
      logError('openURL', error);
      showToast({ message: failureMessage, isError: true });
    });
  }

  return <IconButton icon={icon} label={`${verb} ${guest.full_name}`} onPress={handlePress} />;
}
