export default {
  deleteTitle: ['Delete “{{name}}”?', '删除“{{name}}”？'],
  more: ['…and {{count}} more', '……另有 {{count}} 项'],
  ownNotices: [
    'Notices that were addressed to them alone are deleted too, including scheduled ones.',
    '只发给该患者的通知（包括定时通知）也会一并删除。',
  ],
  effects: {
    patientsLoseIt_one: ['1 patient has it, and will lose it.', '将同时从 1 位患者的档案中移除。'],
    patientsLoseIt_other: [
      '{{count}} patients have it, and will lose it.',
      '将同时从 {{count}} 位患者的档案中移除。',
    ],
    noticesCancelled_one: ['1 scheduled notice will be cancelled:', '1 条定时通知将被取消：'],
    noticesCancelled_other: [
      '{{count}} scheduled notices will be cancelled:',
      '{{count}} 条定时通知将被取消：',
    ],
    rulesEnd: ['Auto-enrolment ends for:', '以下随访将停止自动纳入：'],
    rulesNarrow: [
      'Auto-enrolment goes on only by the other tags or diagnoses for:',
      '以下随访今后只按其余的标签或诊断自动纳入：',
    ],
    rulesKeepExcluding: [
      'Those who have it now, but nobody new, stay left out of:',
      '现有此标签的患者仍不纳入以下随访，新患者则不再被排除：',
    ],
    awaitingDropped_one: [
      '1 patient who needs a start date will leave the worklist.',
      '1 位待填起始日期的患者将从列表中移除。',
    ],
    awaitingDropped_other: [
      '{{count}} patients who need a start date will leave the worklist.',
      '{{count}} 位待填起始日期的患者将从列表中移除。',
    ],
    seriesGoOn_one: [
      'It goes on for 1 patient. “Stop for all patients” is deleted with it, so use that first if it should end.',
      '1 位患者的随访将照常进行。删除后不能再“为所有患者终止”，如需终止请先操作。',
    ],
    seriesGoOn_other: [
      'It goes on for {{count}} patients. “Stop for all patients” is deleted with it, so use that first if it should end.',
      '{{count}} 位患者的随访将照常进行。删除后不能再“为所有患者终止”，如需终止请先操作。',
    ],
    enrolmentEnds: [
      'Its auto-enrolment ends: no new patient will get it.',
      '自动纳入将停止，新患者不会再收到。',
    ],
    plansGoOn: ['It is still sent by:', '以下随访计划仍会发送此表：'],
    patientsMove_one: ['It changes for 1 patient.', '1 位患者的诊断将随之更改。'],
    patientsMove_other: [
      'It changes for {{count}} patients.',
      '{{count}} 位患者的诊断将随之更改。',
    ],
    patientsJoined_one: ['1 patient has the other one already.', '1 位患者已有合并后的诊断。'],
    patientsJoined_other: [
      '{{count}} patients have the other one already.',
      '{{count}} 位患者已有合并后的诊断。',
    ],
    noticesWiden_one: [
      '1 scheduled notice will go to the patients of both:',
      '1 条定时通知将发给两个诊断的全部患者：',
    ],
    noticesWiden_other: [
      '{{count}} scheduled notices will go to the patients of both:',
      '{{count}} 条定时通知将发给两个诊断的全部患者：',
    ],
    rulesWiden: [
      'The patients of both are enrolled at once in:',
      '两个诊断的全部患者将立即纳入以下随访：',
    ],
  },
};
