import { ignoreErrorCode } from '../domain/errors';
import { coalesceCalls } from '../sync/coalesceCalls';

/** A supervisor's reads and writes of the partner's staff accounts. They need the network. */
export function createStaffCommands({ api, staffStore, recordTaskFailure }) {
  const refreshStaff = coalesceCalls(async () => staffStore.replaceRows(await api.staff.listStaffUsers()));

  function storeStaffUser(staffUser) {
    staffStore.upsertRow(staffUser);
    // The invitation may have been sent between the server's commit and this response.
    refreshStaff().catch(recordTaskFailure);
    return staffUser;
  }

  async function inviteStaffUser(values) {
    return storeStaffUser(await api.staff.inviteStaffUser(values));
  }

  async function updateStaffUser(userId, changes) {
    return storeStaffUser(await api.staff.updateStaffUser(userId, changes));
  }

  async function createInvitation(userId, invitationId) {
    return storeStaffUser(await api.staff.createInvitation(userId, { id: invitationId }));
  }

  async function deleteInvitedUser(userId) {
    // not_found means that an earlier attempt or another supervisor has already deleted the user.
    await api.staff.deleteInvitedUser(userId).catch(ignoreErrorCode('not_found'));
    staffStore.removeRow(userId);
    // A refresh that is already in flight can still deliver the deleted user.
    refreshStaff().catch(recordTaskFailure);
  }

  async function revokeStaffDevices(userId) {
    await api.staff.revokeStaffDevices(userId);
    // The server has also deleted the user's invitation.
    refreshStaff().catch(recordTaskFailure);
  }

  return {
    refreshStaff,
    inviteStaffUser,
    updateStaffUser,
    createInvitation,
    deleteInvitedUser,
    revokeStaffDevices,
  };
}
