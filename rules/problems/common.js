export default {
  required: { en: 'This is required', zh: '此项必填' },
  wrong_type: { en: 'Expected a value of type {{expected}}', zh: '类型应为 {{expected}}' },
  bad_format: { en: 'This is not in the expected form', zh: '格式不正确' },
  not_an_option: { en: 'Choose one of: {{values}}', zh: '请从以下选项中选择：{{values}}' },
  not_a_number: { en: 'Enter a number, such as 72 or 2.5', zh: '请输入数字，如 72 或 2.5' },
  not_whole: { en: 'Enter a whole number', zh: '请输入整数' },
  too_small: { en: 'Must be at least {{minimum}}', zh: '不能小于 {{minimum}}' },
  too_big: { en: 'Must be at most {{maximum}}', zh: '不能大于 {{maximum}}' },
  too_few: { en: 'Needs at least {{minimum}}', zh: '至少需要 {{minimum}} 项' },
  too_many: { en: 'At most {{maximum}} are allowed', zh: '最多 {{maximum}} 项' },
  too_long: { en: 'Keep this to {{max}} characters', zh: '不能超过 {{max}} 个字' },
  bad_date: {
    en: 'Enter a real date, year first, such as 1950-03-05',
    zh: '请按年、月、日输入有效日期，如 1950-03-05',
  },
  bad_email: {
    en: 'Enter an e-mail address, such as name@hospital.org',
    zh: '请输入邮箱地址，如 name@hospital.org',
  },
  bad_code: { en: 'The code has {{length}} characters', zh: '应为 {{length}} 位' },
  bad_time_zone: {
    en: 'Use a time zone name, such as Asia/Shanghai',
    zh: '请使用时区名称，如 Asia/Shanghai',
  },
  bad_server_address: {
    en: 'Enter an address such as https://af.hospital.org',
    zh: '请输入地址，如 https://af.hospital.org',
  },
  https_required: {
    en: 'Patient data needs an https:// address',
    zh: '为保护患者数据，地址须以 https:// 开头',
  },
  nobody_picked: { en: 'Pick at least one', zh: '请至少选择一项' },
  empty_message: { en: 'Write something or attach a picture', zh: '请输入文字或添加图片' },
};
