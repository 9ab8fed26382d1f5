export default {
  ends_before_start: { en: 'The end must come after the start', zh: '结束时间须晚于开始时间' },
};
