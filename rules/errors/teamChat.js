export default {
  no_colleague: {
    status: 400,
    en: 'Pick at least one colleague to talk to.',
    zh: '请至少选择一位同事。',
  },
  nobody_left: {
    status: 409,
    en: 'Everyone else in this conversation has left the studio.',
    zh: '该会话的其他成员均已离开工作室。',
  },
};
