export default {
  name_mismatch: {
    status: 400,
    en: 'Type the patient’s name exactly as it is in the file.',
    zh: '请输入与档案完全一致的患者姓名。',
  },
  unknown_term: {
    status: 400,
    en: 'The diagnosis list has no such term.',
    zh: '诊断列表中没有该术语。',
  },
  wrong_link_details: {
    status: 404,
    en: 'The invite code and birth date match no patient, or the code has been used.',
    zh: '邀请码与出生日期不匹配，或邀请码已被使用。',
  },
  tag_name_taken: { status: 409, en: 'A tag with this name already exists.', zh: '已有同名标签。' },
  diagnosis_name_taken: {
    status: 409,
    en: 'The studio already has this diagnosis, as “{{label}}”.',
    zh: '工作室已有该诊断，名称为“{{label}}”。',
  },
  record_not_editable: {
    status: 409,
    en: 'This note was filed from a follow-up, and changes only with its answers.',
    zh: '该记录由随访自动归档，只能通过更正随访答案来修改。',
  },
};
