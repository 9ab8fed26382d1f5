export default {
  empty: ['No readings yet', '暂无测量数据'],
  emptyHint: [
    'Add one, or wait for the patient’s app or a follow-up to bring it.',
    '可在此录入；患者上传和随访中填写的数据也会显示在这里。',
  ],
  add: ['Add reading', '录入数据'],
  retract: ['Retract reading', '撤销数据'],
  retractHint: [
    'It stays in this list, struck through, with your name and reason. It leaves the chart and the latest values, and any concern about it closes. This cannot be undone.',
    '撤销后数据仍保留在列表中，加删除线并注明您的姓名和原因；不再计入图表和最近数值，相关的关注事项随之关闭。此操作无法恢复。',
  ],
  replaced: ['Corrected and entered again', '已更正并重新录入'],
  flagged: ['Flagged', '异常'],
  pulse: ['Pulse {{pulse}}', '脉搏 {{pulse}}'],
  sources: {
    patient: ['From the patient', '患者上传'],
    staff: ['Entered by staff', '医护录入'],
    followUp: ['From a follow-up', '来自随访'],
  },
  range: ['{{min}} to {{max}} {{unit}}', '{{min}} 至 {{max}} {{unit}}'],
  vitals: {
    systolic: ['Systolic', '收缩压'],
    diastolic: ['Diastolic', '舒张压'],
    pulse: ['Pulse', '脉搏'],
    spo2: ['SpO₂', '血氧'],
  },
  measuredNow: ['Measured just now', '刚刚测量'],
  date: ['Date', '日期'],
  time: ['Time', '时间'],
  latest: ['Latest', '最近一次'],
  period: ['Period', '时间范围'],
  days: ['{{days}} days', '{{days}} 天'],
  noneInPeriod: ['No readings in the last {{days}} days', '最近 {{days}} 天没有测量数据'],
  cutShort: [
    'The chart shows only the latest {{shown}} readings.',
    '图中仅显示最近 {{shown}} 次测量。',
  ],
  chart: {
    summary_one: [
      '{{name}}: 1 point, {{latest}} on {{date}}.',
      '{{name}}：1 个点，{{date}}为 {{latest}}。',
    ],
    summary_other: [
      '{{name}}: {{count}} points from {{low}} to {{high}}; the latest is {{latest}}, on {{date}}.',
      '{{name}}：共 {{count}} 个点，最低 {{low}}，最高 {{high}}；最近一次为{{date}}的 {{latest}}。',
    ],
    thresholds_one: ['Threshold {{values}}', '警戒线 {{values}}'],
    thresholds_other: ['Thresholds {{values}}', '警戒线 {{values}}'],
    crowded: [
      'The line is the average; bars reach the lowest and highest.',
      '折线为平均值，竖条为最低至最高值。',
    ],
  },
};
