export default {
  title: ['Recipients', '接收对象'],
  types: {
    all: ['All patients', '全部患者'],
    tag: ['By tag', '按标签'],
    diagnosis: ['By diagnosis', '按诊断'],
    list: ['Hand-picked', '逐个选择'],
  },
  nothingToPick: [
    'None in this studio yet. Add some in a patient’s file.',
    '工作室中还没有，可在患者档案中添加。',
  ],
  pick: ['Pick patients', '选择患者'],
  picked: ['Done ({{count}})', '完成（{{count}}）'],
  recipients_one: ['{{count}} recipient', '{{count}} 位接收人'],
  recipients_other: ['{{count}} recipients', '{{count}} 位接收人'],
  counting: ['Counting…', '正在统计……'],
  archived: ['{{count}} archived, left out', '{{count}} 位已归档，不发送'],
  unlinked: ['{{count}} without a linked app, left out', '{{count}} 位未绑定，不发送'],
};
