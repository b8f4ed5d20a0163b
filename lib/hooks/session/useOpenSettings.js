import { showToast } from '../../feedback/toasts';
import { logError } from '../../logging/logger';
import { useServices } from './useServices';

function reportSettingsFailure(error) {
  logError('openSettings', error);
  showToast({ message: 'Settings couldn’t be opened. Open it from your home screen.', isError: true });
}

/** Returns the function that opens the app's page in the system's settings. */
export function useOpenSettings() {
  const { openSettings } = useServices().adapters;
  return () => openSettings().catch(reportSettingsFailure);
}
