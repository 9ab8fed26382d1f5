export default {
  nothing_to_file: { en: 'Write a summary or choose a message', zh: '请填写小结或选择消息' },
  empty_period: { en: 'The end must differ from the start', zh: '结束时间不能与开始时间相同' },
  no_words: { en: 'Enter a word or phrase', zh: '请输入词语或短语' },
};
