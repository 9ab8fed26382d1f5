export default {
  title: ['Broadcast', '群发通知'],
  new: ['New broadcast', '新建群发'],
  toPatient: ['Send notice', '发通知'],
  empty: ['No broadcasts yet', '暂无群发记录'],
  emptyHint: ['Send one notice to many patients at once.', '一条通知，可同时发给多位患者。'],
  text: ['Notice', '通知内容'],
  send: ['Send', '发送'],
  remaining: [
    '{{count}} of today’s {{max}} broadcasts left.',
    '今天还可群发 {{count}} 次（每天 {{max}} 次）。',
  ],
  confirmTitle_one: ['Send to {{count}} patient?', '发送给 {{count}} 位患者？'],
  confirmTitle_other: ['Send to {{count}} patients?', '发送给 {{count}} 位患者？'],
  sentTo_one: ['Sent to {{count}} patient', '已发送给 {{count}} 位患者'],
  sentTo_other: ['Sent to {{count}} patients', '已发送给 {{count}} 位患者'],
  clock: { open: ['Pick a time', '选择时间'], placeholder: ['HH:MM', '时:分'] },
  counts: {
    sent: ['{{count}} sent', '已发送 {{count}}'],
    delivered: ['{{count}} delivered', '已送达 {{count}}'],
    read: ['{{count}} read', '已读 {{count}}'],
  },
};
