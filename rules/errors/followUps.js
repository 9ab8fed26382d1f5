export default {
  due_date_past: {
    status: 400,
    en: 'The due date cannot be in the past.',
    zh: '截止日期不能早于今天。',
  },
  already_submitted: {
    status: 409,
    en: 'This form has already been submitted with other answers.',
    zh: '该随访已提交过，且答案不同。',
  },
  assignment_cancelled: {
    status: 409,
    en: 'This follow-up has been cancelled.',
    zh: '该随访已取消。',
  },
  assignment_not_open: {
    status: 409,
    en: 'This form opens on {{opensOn}}.',
    zh: '该随访将于 {{opensOn}} 开放填写。',
  },
};
