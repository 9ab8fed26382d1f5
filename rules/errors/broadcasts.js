export default {
  empty_audience: {
    status: 400,
    en: 'Nobody in this selection can receive it.',
    zh: '所选范围内没有可以接收的患者。',
  },
  broadcast_limit: {
    status: 429,
    en: 'You have sent today’s {{max}} broadcasts. You can send again after midnight, studio time.',
    zh: '今天的 {{max}} 次群发已用完，工作室时间零点后可再次发送。',
  },
};
