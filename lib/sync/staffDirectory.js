import { createStore } from 'zustand/vanilla';

import { coalesceCalls } from './coalesceCalls';

/** The partner's staff accounts. They are kept in memory only; `staffUsers` is null until loaded. */
export function createStaffDirectory({ api, runInBackground }) {
  const staffStore = createStore(() => ({ staffUsers: null }));

  const refreshStaff = coalesceCalls(async () => {
    staffStore.setState({ staffUsers: await api.listStaffUsers() });
  });

  function storeStaffUser(staffUser) {
    const staffUsersById = new Map(staffStore.getState().staffUsers?.map((user) => [user.id, user]));
    staffStore.setState({ staffUsers: [...staffUsersById.set(staffUser.id, staffUser).values()] });
    // The invitation may have been sent between the server's commit and this response.
    runInBackground(refreshStaff());
  }

  return {
    staffStore,
    refreshStaff,
    inviteStaffUser: (values) => api.inviteStaffUser(values).then(storeStaffUser),
    updateStaffUser: (userId, changes) => api.updateStaffUser(userId, changes).then(storeStaffUser),
    createInvitation: (userId) => api.createInvitation(userId).then(storeStaffUser),
  };
}
