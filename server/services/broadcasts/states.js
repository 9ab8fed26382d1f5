// What a broadcast's state allows.
import { Refusal } from '../../../rules/errors/index.js';

export function refuseUnlessScheduled({ state }) {
  if (state !== 'scheduled') throw new Refusal('not_scheduled');
}

export function refuseUnlessOut({ sentAt }) {
  if (!sentAt) throw new Refusal('not_sent');
}

/** Nobody is reminded of, or telephoned about, a notice that no longer holds. */
export function refuseUnlessStanding(broadcast) {
  refuseUnlessOut(broadcast);
  if (broadcast.withdrawnAt) throw new Refusal('notice_withdrawn');
}
