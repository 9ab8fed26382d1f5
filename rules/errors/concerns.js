export default {
  urgent_one_by_one: {
    status: 409,
    en: 'Urgent concerns are resolved for one patient at a time.',
    zh: '紧急事项需按患者逐一处理。',
  },
};
