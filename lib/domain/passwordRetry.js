/**
 * After an unconfirmed save, the account may have any password that was sent. Calls `sendRequest(password)`
 * for each of `passwords` until one is not refused with `refusalCode`, and rethrows the last refusal.
 */
export async function tryPasswords([password, ...otherPasswords], refusalCode, sendRequest) {
  try {
    return await sendRequest(password);
  } catch (error) {
    const untriedPasswords = otherPasswords.filter((otherPassword) => otherPassword !== password);
    if (error.code !== refusalCode || untriedPasswords.length === 0) throw error;
    return tryPasswords(untriedPasswords, refusalCode, sendRequest);
  }
}
