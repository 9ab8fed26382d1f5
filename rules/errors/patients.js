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
  before_birth: {
    status: 400,
    en: 'This is before the patient’s birth date.',
    zh: '不能早于患者的出生日期。',
  },
  birth_after_entry: {
    status: 400,
    en: 'The file has a record or reading from {{date}}, so the birth date cannot be later.',
    zh: '档案中已有 {{date}} 的记录或测量值，出生日期不能晚于该日期。',
  },
  already_retracted: {
    status: 409,
    en: '{{name}} has already retracted this. Their reason stays, and yours was not saved.',
    zh: '{{name}}已撤销该内容。原撤销原因保留，您填写的原因未保存。',
  },
  record_retracted: {
    status: 409,
    en: 'This record has been retracted, so it cannot be changed.',
    zh: '该记录已撤销，无法再修改。',
  },
  no_summary: {
    status: 400,
    en: 'Only a record filed from a consultation has a summary.',
    zh: '只有从咨询归档的记录才有小结。',
  },
  filed_by_form: {
    status: 409,
    en: 'This was filed from a follow-up. Open the form, and correct or void its answers.',
    zh: '该内容由随访自动归档，请打开随访表更正或作废答案。',
  },
  record_not_editable: {
    status: 409,
    en: 'This note was filed from a follow-up, and changes only with its answers.',
    zh: '该记录由随访自动归档，只能通过更正随访答案来修改。',
  },
};
