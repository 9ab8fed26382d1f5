export default {
  title: ['Notifications', '通知'],
  text: ['New consultation', '新咨询'],
  refused: [
    'Notifications are off. New messages show only while the app is open.',
    '通知未开启，只有打开应用时才能看到新消息。',
  ],
  topics: {
    consultations: ['Consultation messages', '咨询消息'],
    readings: ['Flagged readings', '异常测量数据'],
    followUps: ['Follow-ups to review', '待审核的随访'],
    chat: ['Team messages', '团队消息'],
  },
  hint: [
    'For privacy, each reads “New consultation”. Unless your clinic has added a push service, they arrive only while the app is running. On duty, you are alerted to urgent concerns whatever is switched off.',
    '为保护隐私，通知一律显示“新咨询”。除非医院接入了推送服务，否则只有应用运行时才能收到。值班期间，紧急事项的提醒不受这些开关影响。',
  ],
};
