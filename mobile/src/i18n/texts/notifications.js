export default {
  text: ['New consultation', '新咨询'],
  refused: [
    'Notifications are off. New messages show only while the app is open.',
    '通知未开启，只有打开应用时才能看到新消息。',
  ],
};
