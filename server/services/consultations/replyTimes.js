// How long patients wait for a first reply.

const DAY_MS = 86400000;

export const recordReplyTime = (scope, waitingSince, { threadId, seq, sentAt }) =>
  scope.replyTimes.create({
    threadId,
    seq,
    repliedAt: sentAt,
    seconds: Math.max(0, Math.round((Date.parse(sentAt) - Date.parse(waitingSince)) / 1000)),
  });

function summarise(rows) {
  const seconds = Uint32Array.from(rows, row => row.seconds).sort();
  const middle = (seconds.length - 1) / 2;
  return {
    count: seconds.length,
    medianSeconds:
      seconds.length > 0 ? (seconds[Math.floor(middle)] + seconds[Math.ceil(middle)]) / 2 : null,
  };
}

export async function getReplyTimes(scope) {
  const daysAgo = days => new Date(Date.parse(scope.now()) - days * DAY_MS).toISOString();
  const rows = await scope.replyTimes.select({
    columns: 'seconds, repliedAt >= :weekAgo AS isRecent',
    where: ['repliedAt >= :monthAgo'],
    params: { weekAgo: daysAgo(7), monthAgo: daysAgo(30) },
  });
  return {
    last7Days: summarise(rows.filter(({ isRecent }) => isRecent)),
    last30Days: summarise(rows),
  };
}
