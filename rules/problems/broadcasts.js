export default {
  bad_time: {
    en: 'Enter hours and minutes, such as 09:30 or 14:00',
    zh: '请输入时和分，如 09:30 或 14:00',
  },
};
