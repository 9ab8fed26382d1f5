export default {
  bad_time: {
    en: 'Enter hours and minutes, such as 09:30 or 14:00',
    zh: '请输入时和分，如 09:30 或 14:00',
  },
  unknown_field: {
    en: '“{{typed}}” is not a field. Use {name} or {studio}, and no other curly brackets',
    zh: '无法识别“{{typed}}”。花括号只能用于 {姓名} 和 {工作室}',
  },
  correction_is_fixed: {
    en: 'A correction goes at once to the first notice’s recipients, so it takes no audience or time',
    zh: '更正通知会立即发给原通知的接收人，不能另选对象或时间',
  },
};
