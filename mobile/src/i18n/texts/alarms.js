export default {
  noTriage: [
    'The wording and values below only order the team’s work. They are no triage and will miss things: every message must still be read.',
    '以下用语和数值只用于安排处理顺序，不是分诊，也会有遗漏：每条消息仍须逐一查看。',
  ],
  kinds: {
    title: ['Built-in alarm wording', '内置警示用语'],
    hint: [
      'A patient’s message or text answer with such wording, in Chinese or English, is urgent.',
      '患者的消息或文字答案含有这类说法（中文或英文）时，会标为紧急。',
    ],
    ownerOnly: ['Only the studio’s owner can turn one off.', '只有工作室负责人可以关闭。'],
    on: ['On', '已开启'],
    off: ['Off', '已关闭'],
    isOff: ['Off: such wording is not marked urgent.', '已关闭：这类说法不会标为紧急。'],
    turnOffTitle: ['{{name}}: turn off?', '关闭“{{name}}”？'],
    turnOffHint: [
      'For the whole studio, wording such as “{{examples}}” will no longer be urgent, alert anyone as urgent or escalate. What is already urgent stays so.',
      '此后整个工作室中，“{{examples}}”等说法不再标为紧急，也不会发出紧急提醒或逐级通知。已标为紧急的不受影响。',
    ],
    turnOff: ['Turn off', '确认关闭'],
    stillRaised: [
      'The studio’s own phrases stay urgent until you delete them below: {{phrases}}.',
      '工作室自己的警示词仍会标为紧急，除非在下方删除：{{phrases}}。',
    ],
  },
  phrases: {
    title: ['The studio’s own phrases', '工作室自己的警示词'],
    hint: [
      'These are always urgent, even where a built-in kind is off. Any member can change them.',
      '含有这些词的内容一律标为紧急，即使相应的内置类别已关闭。所有成员都可以修改。',
    ],
    empty: [
      'None yet. Add words that your patients use and the built-in wording lacks.',
      '暂无。可添加患者常说、而内置用语中没有的词。',
    ],
    new: ['New phrase', '添加警示词'],
    newHint: [
      'Separate several with commas. A new phrase also applies to the messages already waiting.',
      '多个词用逗号或顿号分隔。新词也适用于正在等待回复的消息。',
    ],
    split: ['Will be added as {{count}} phrases:', '将添加为 {{count}} 个词：'],
    added: ['Added, and applied to waiting messages', '已添加，并已用于等待回复的消息'],
    removeTitle: ['Delete “{{phrase}}”?', '删除“{{phrase}}”？'],
    removeHint: [
      'It will no longer mark anything urgent, unless the built-in wording covers it too.',
      '此后含有该词的内容不再标为紧急，除非内置用语也包含它。',
    ],
  },
  limits: {
    title: ['Urgent values', '紧急数值'],
    edit: ['Edit urgent values', '编辑紧急数值'],
    hint: [
      'A reading or a form’s vital sign at these values is urgent.',
      '体征记录或随访表中的体征达到这些数值时，会标为紧急。',
    ],
    editHint: [
      'A change applies to readings from now on. What is already urgent stays so.',
      '修改只适用于此后的数据，已标为紧急的不受影响。',
    ],
    High: ['{{value}} or more', '{{value}} 及以上'],
    Low: ['below {{value}}', '低于 {{value}}'],
    fields: {
      High: ['Urgent from ({{unit}})', '达到此值为紧急（{{unit}}）'],
      Low: ['Urgent below ({{unit}})', '低于此值为紧急（{{unit}}）'],
    },
    usual: ['Starting value: {{value}}', '初始值：{{value}}'],
  },
};
