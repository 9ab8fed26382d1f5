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
  broken_condition: {
    en: 'This must depend on a possible answer to an earlier question',
    zh: '显示条件必须是前面某道题的一个可选答案',
  },
};
