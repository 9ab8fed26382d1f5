// Where a notice stands with one patient, and what that adds to the broadcast's counts.

/** In order: a recipient's status only moves forward. */
export const RECEIPT_STATUSES = ['sent', 'delivered', 'read', 'confirmed'];

export const UNREAD_STATUSES = ['sent', 'delivered'];

/** The notice was meant for these patients too, but could not be sent to them. */
export const MISSED_STATUSES = ['unlinked', 'archived'];

export const UNREACHED_STATUSES = [...MISSED_STATUSES, ...UNREAD_STATUSES];

export const hasComeTo = (status, step) =>
  RECEIPT_STATUSES.indexOf(status) >= RECEIPT_STATUSES.indexOf(step);

export const isNotReached = ({ status, toldAt }) => UNREACHED_STATUSES.includes(status) && !toldAt;

const COUNTED_IN = {
  recipientCount: ({ status }) => hasComeTo(status, 'sent'),
  deliveredCount: ({ status }) => hasComeTo(status, 'delivered'),
  readCount: ({ status }) => hasComeTo(status, 'read'),
  confirmedCount: ({ status }) => hasComeTo(status, 'confirmed'),
  missedCount: ({ status }) => MISSED_STATUSES.includes(status),
  toldCount: ({ toldAt }) => Boolean(toldAt),
  notReachedCount: isNotReached,
};

export const COUNTS = Object.keys(COUNTED_IN);

/** Adds up [receipt, weight] pairs. A weight of -1 takes a receipt out of the counts. */
export const tally = weighted =>
  Object.fromEntries(
    COUNTS.map(count => [
      count,
      weighted.reduce((sum, [receipt, weight]) => sum + (COUNTED_IN[count](receipt) && weight), 0),
    ]),
  );

/** How many patients each list of a broadcast's detail holds. */
export const listSizes = counts => ({
  notReached: counts.notReachedCount,
  sent: counts.recipientCount - counts.deliveredCount,
  delivered: counts.deliveredCount - counts.readCount,
  read: counts.readCount - counts.confirmedCount,
  confirmed: counts.confirmedCount,
  told: counts.toldCount,
});

export const RECIPIENT_LISTS = ['notReached', ...RECEIPT_STATUSES, 'told'];
