export default {
  empty: ['No readings yet', '暂无测量数据'],
  emptyHint: [
    'Readings from the patient’s app and from follow-ups appear here.',
    '患者上传和随访中填写的数据会显示在这里。',
  ],
  flagged: ['Flagged', '异常'],
  pulse: ['Pulse {{pulse}}', '脉搏 {{pulse}}'],
  sources: { patient: ['From the patient', '患者上传'], staff: ['Entered by staff', '医护录入'] },
  vitals: {
    systolic: ['Systolic', '收缩压'],
    diastolic: ['Diastolic', '舒张压'],
    pulse: ['Pulse', '脉搏'],
    spo2: ['SpO₂', '血氧'],
  },
};
