import { ignoreErrorCode } from '../domain/errors';
import { coalesceCalls } from '../sync/coalesceCalls';
import { sendWrite } from './sendWrite';
import { hasValues } from '../domain/formValues';

/** A supervisor's reads and writes of the partner's staff accounts. They need the network. */
export function createStaffCommands({ api, staffStore, recordTaskFailure }) {
  const refreshStaff = coalesceCalls(async () => staffStore.replaceRows(await api.staff.listStaffUsers()));

  function storeStaffUser(staffUser) {
    staffStore.upsertRow(staffUser);
    // The invitation may have been sent between the server's commit and this response.
    refreshStaff().catch(recordTaskFailure);
    return staffUser;
  }

  function findStaffUser(userId) {
    return staffStore.getState().rows?.find(({ id }) => id === userId);
  }

  /** After a lost response, `isSaved(staffUser)` tests the refreshed account for the write. */
  function saveStaffUser(userId, sendRequest, isSaved) {
    return sendWrite({
      sendRequest: async () => storeStaffUser(await sendRequest()),
      async findSavedResult() {
        await refreshStaff();
        const staffUser = findStaffUser(userId);
        return staffUser && isSaved(staffUser) ? staffUser : null;
      },
    });
  }

  function inviteStaffUser({ id }, values) {
    const sendRequest = () => api.staff.inviteStaffUser({ id, ...values });
    return saveStaffUser(id, sendRequest, () => true);
  }

  function updateStaffUser(userId, changes) {
    const sendRequest = () => api.staff.updateStaffUser(userId, changes);
    return saveStaffUser(userId, sendRequest, (staffUser) => hasValues(staffUser, changes));
  }

  function createInvitation(userId, invitationId) {
    const previousExpiry = findStaffUser(userId)?.invitation?.expires_at;
    const sendRequest = () => api.staff.createInvitation(userId, { id: invitationId });
    return saveStaffUser(
      userId,
      sendRequest,
      ({ invitation }) => invitation && invitation.expires_at !== previousExpiry,
    );
  }

  function deleteInvitedUser(userId) {
    return sendWrite({
      async sendRequest() {
        // not_found means that an earlier attempt or another supervisor has already deleted the user.
        await api.staff.deleteInvitedUser(userId).catch(ignoreErrorCode('not_found'));
        staffStore.removeRow(userId);
        // A refresh that is already in flight can still deliver the deleted user.
        refreshStaff().catch(recordTaskFailure);
      },
      async findSavedResult() {
        await refreshStaff();
        return !findStaffUser(userId);
      },
    });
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
