import { coalesceCalls } from '../sync/coalesceCalls';

/** A supervisor's reads and writes of the partner's staff accounts. They need the network. */
export function createStaffCommands({ api, staffStore, recordTaskFailure }) {
  const refreshStaff = coalesceCalls(async () => staffStore.replaceRows(await api.staff.listStaffUsers()));

  function storeStaffUser(staffUser) {
    staffStore.upsertRow(staffUser);
    // The invitation may have been sent between the server's commit and this response.
    refreshStaff().catch(recordTaskFailure);
  }

  async function inviteStaffUser(values) {
    storeStaffUser(await api.staff.inviteStaffUser(values));
  }

  async function updateStaffUser(userId, changes) {
    storeStaffUser(await api.staff.updateStaffUser(userId, changes));
  }

  async function createInvitation(userId) {
    storeStaffUser(await api.staff.createInvitation(userId));
  }

  return { refreshStaff, inviteStaffUser, updateStaffUser, createInvitation };
}
