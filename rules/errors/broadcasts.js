export default {
  empty_audience: {
    status: 400,
    en: 'Nobody in this selection can receive it.',
    zh: '所选范围内没有可以接收的患者。',
  },
  send_time_past: {
    status: 400,
    en: 'That time has passed. It is now {{localTime}} in the studio.',
    zh: '该时间已过，工作室当前时间为 {{localTime}}。',
  },
  send_time_too_far: {
    status: 400,
    en: 'A notice can be scheduled at most a year ahead.',
    zh: '最多只能提前一年定时发送。',
  },
  send_time_skipped: {
    status: 400,
    en: 'The clocks go forward that day, so this time does not exist. Pick another.',
    zh: '当天因夏令时调整没有这个时间，请另选时间。',
  },
  broadcast_limit: {
    status: 429,
    en: 'You have used today’s {{max}} broadcasts. The limit resets at midnight, studio time, in {{hours}} h {{minutes}} min.',
    zh: '今天的 {{max}} 次群发已用完，将在 {{hours}} 小时 {{minutes}} 分钟后（工作室时间零点）恢复。',
  },
  broadcast_day_full: {
    status: 429,
    en: 'You already have {{max}} broadcasts scheduled for {{date}}. Pick another day, or cancel one.',
    zh: '{{date}} 已安排 {{max}} 次群发，请改选其他日期或取消其中一条。',
  },
  not_scheduled: {
    status: 409,
    en: 'This broadcast has already gone out or been cancelled.',
    zh: '这条群发已发出或已取消。',
  },
  not_sent: { status: 409, en: 'This broadcast has not gone out.', zh: '这条群发尚未发出。' },
  notice_withdrawn: { status: 409, en: 'This notice has been withdrawn.', zh: '这条通知已撤回。' },
  already_corrected: {
    status: 409,
    en: 'A correction to this notice has already been sent. Correct that one instead.',
    zh: '这条通知已发过更正，如需修改请更正最新的一条。',
  },
  already_reminded: {
    status: 409,
    en: '{{remindedByName}} has already sent the one reminder for this notice.',
    zh: '{{remindedByName}}已提醒过，每条通知只能提醒一次。',
  },
  nobody_to_remind: {
    status: 409,
    en: 'Everyone who can be reminded has read it.',
    zh: '可以提醒的患者均已阅读。',
  },
  told_by_colleague: {
    status: 409,
    en: 'Only {{toldByName}}, who recorded this call, can take it back.',
    zh: '这次电话告知由{{toldByName}}记录，只能由本人撤销。',
  },
  saved_title_taken: {
    status: 409,
    en: 'Another saved notice has this title.',
    zh: '已有同名的常用通知。',
  },
};
