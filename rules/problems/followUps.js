export default {
  unknown_question: { en: 'The form has no such question', zh: '随访表中没有这道题' },
  repeated_question_id: { en: 'Two questions have this id', zh: '题目编号重复' },
  too_few_options: { en: 'Give at least two options', zh: '请至少填写两个选项' },
  repeated_option: { en: 'Two options are the same', zh: '选项不能重复' },
  max_below_min: { en: 'The maximum is below the minimum', zh: '最大值不能小于最小值' },
  repeated_vital: {
    en: 'Another question already records this vital',
    zh: '已有其他题目记录该体征',
  },
  vital_needs_number: {
    en: 'Only a number question can record a vital',
    zh: '只有数字题可以记录体征',
  },
  too_many_decimals: {
    en: 'Too many digits after the point: at most {{decimals}}',
    zh: '最多保留 {{decimals}} 位小数',
  },
  attention_misfit: {
    en: 'The attention rule must name answers that this question can have',
    zh: '关注规则必须对应本题可能出现的答案',
  },
  attention_always: {
    en: 'This is lower than the “below” value, so every answer would need attention',
    zh: '该值小于“低于”的值，所有答案都会被标记',
  },
  end_before_due: {
    en: 'The end is before the first due date',
    zh: '结束日期不能早于首次截止日期',
  },
  end_needs_recurrence: {
    en: 'Only a repeating follow-up has an end',
    zh: '只有重复随访才能设置结束日期',
  },
  follows_needs_group: {
    en: 'Only a tag, a diagnosis or all patients can be followed',
    zh: '只有按标签、诊断或全部患者发送时才能自动纳入',
  },
  repeated_step: { en: 'Another step is the same', zh: '已有相同的步骤' },
  repeated_patient: { en: 'This patient has two start dates', zh: '该患者有两个起始日期' },
  broken_condition: {
    en: 'This must depend on a possible answer to an earlier question',
    zh: '显示条件必须是前面某道题的一个可选答案',
  },
};
