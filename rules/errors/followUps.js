export default {
  starter_edited: {
    status: 409,
    en: 'This form has been edited since it was copied, so it is not replaced.',
    zh: '该表单复制后已被修改，因此不会被替换。',
  },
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
  not_submitted: {
    status: 409,
    en: 'This form has no answers on file, or they have been voided.',
    zh: '该随访尚未提交，或答案已作废。',
  },
  answers_changed: {
    status: 409,
    en: 'A colleague has just corrected these answers. Look at them again first.',
    zh: '同事刚刚更正了这些答案，请先重新查看。',
  },
  nothing_corrected: { status: 400, en: 'No answer has been changed.', zh: '答案没有任何改动。' },
  no_longer_open: {
    status: 409,
    en: 'This has already been answered or cancelled.',
    zh: '该随访已提交或已取消。',
  },
  reschedule_out_of_order: {
    status: 409,
    en: 'Another form of this series is due on {{neighbourDate}}. Pick a date that keeps their order, or skip this one.',
    zh: '同一系列的另一次随访于 {{neighbourDate}} 截止。请选择不打乱先后顺序的日期，或跳过本次。',
  },
  nothing_to_remind: {
    status: 409,
    en: 'No reminder can be sent: the form is not open in a linked app. Call instead.',
    zh: '无法提醒：患者未绑定患者端，或该随访当前未开放填写。请改用电话联系。',
  },
  template_changed: {
    status: 409,
    en: 'A colleague saved a newer version while you were editing.',
    zh: '在您编辑期间，同事已保存了新版本。',
  },
  start_date_outside_audience: {
    status: 400,
    en: 'A start date was given for a patient who is not among the recipients.',
    zh: '有起始日期对应的患者不在接收范围内。',
  },
};
