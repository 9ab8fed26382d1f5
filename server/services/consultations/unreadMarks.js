// Each member's place in a thread with unread messages. All of a thread's marks are one text in
// its own row, so that neither an inbox page nor a write needs a second table to know them.
//
//   fromSeq      the first unread entry
//   countBefore  the thread's patientMessageCount less this is the number unread
//   mentionSeq   the last unread mention of the member, or 0

const split = packed => (packed ? packed.split(',') : []);

function readMark(text) {
  const [userId, fromSeq, countBefore, mentionSeq] = text.split(' ');
  return { userId, fromSeq: +fromSeq, countBefore: +countBefore, mentionSeq: +mentionSeq };
}

export const packMarks = marks =>
  marks.map(mark => `${mark.userId} ${mark.fromSeq} ${mark.countBefore} ${mark.mentionSeq}`).join();

export const marksOf = ({ unreadMarks }) => split(unreadMarks).map(readMark);

export function markOf({ unreadMarks }, userId) {
  const start = unreadMarks.indexOf(userId);
  return start < 0 ? null : readMark(unreadMarks.slice(start).split(',', 1)[0]);
}
