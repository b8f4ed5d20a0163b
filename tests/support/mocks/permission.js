/** A system permission. A request while `status` is 'undetermined' changes it to `promptResult`. */
export function createFakePermission() {
  const permission = {
    reset() {
      permission.status = 'granted';
      permission.promptResult = 'granted';
    },

    async getPermission() {
      const { status } = permission;
      return { status, granted: status === 'granted', canAskAgain: status !== 'denied', expires: 'never' };
    },

    async requestPermission() {
      if (permission.status === 'undetermined') permission.status = permission.promptResult;
      return permission.getPermission();
    },
  };
  return permission;
}
