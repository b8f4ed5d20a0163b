import { formatCount } from './counts';

/** Names `owner` only to people of the same partner, whose code is `partnerCode`. */
export function describeInactiveQueue({ owner, actionCount, partnerCode }) {
  const ownerName = owner?.partner_code === partnerCode ? owner.display_name : null;
  return {
    title: `${ownerName ?? 'Another user'} has ${formatCount(actionCount, 'unsent change')} on this phone`,
    message: `The team won’t see ${actionCount === 1 ? 'it' : 'them'} until ${ownerName ?? 'that user'} signs in here with a signal.`,
  };
}
