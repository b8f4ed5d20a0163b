import { renderHook } from '@testing-library/react-native';

import { spyOnErrorLog } from '../../../tests/support/errorLog';
import { usePermission } from './usePermission';

it('logs a failed permission request, and treats it as a denial', async () => {
  const errorLog = spyOnErrorLog();
  const promptForPermission = () => Promise.reject(new Error('no current activity'));
  const { result } = renderHook(() => usePermission([null, promptForPermission, async () => null]));

  const isGranted = await result.current.requestPermission();

  expect(isGranted).toBe(false);
  expect(errorLog).toHaveBeenCalledWith(expect.stringContaining('"operation":"requestPermission"'));
});
