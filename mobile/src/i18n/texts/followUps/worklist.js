export default {
  worklist: {
    lists: ['Worklist', '随访工作台'],
    review: {
      title: ['Needs review', '待审核'],
      empty: ['Nothing to review', '没有待审核的事项'],
      hint: [
        'Worrying messages, answers and readings wait here until someone resolves them.',
        '需要关注的消息、答案和测量数据会留在这里，直到有人处理。',
      ],
    },
    overdue: {
      title: ['Overdue', '已逾期'],
      empty: ['Nobody is overdue', '没有逾期的患者'],
      hint: ['Patients who miss a form appear here.', '未按时填写的患者会出现在这里。'],
    },
    dueSoon: {
      title: ['Due in 7 days', '7 天内到期'],
      empty: ['Nothing is due this week', '7 天内没有到期的随访'],
      hint: ['Send a follow-up to schedule some.', '发送随访后会显示在这里。'],
    },
    unscheduled: {
      title: ['Nothing scheduled', '未安排随访'],
      empty: ['No patient is without a follow-up', '没有未安排随访的患者'],
      hint: [
        'Active patients with no open form appear here.',
        '没有待填随访的在管患者会出现在这里。',
      ],
    },
    needsDate: {
      title: ['Needs a start date', '待填起始日期'],
      empty: ['Every plan has its date', '所有计划都已有起始日期'],
      hint: [
        'Patients wait here until their plan is given its start date.',
        '加入随访计划但尚无起始日期的患者会出现在这里。',
      ],
    },
    missedOnce: ['1 missed, due {{day}}', '漏填 1 次，{{day}}截止'],
    missed: ['{{count}} missed since {{day}}', '自{{day}}起漏填 {{count}} 次'],
    byPhone: ['By telephone', '电话随访'],
    select: ['Select several', '批量操作'],
    selectAll: ['Select all shown', '全选已加载的'],
    selected: ['{{count}} selected', '已选 {{count}} 项'],
  },
  call: ['Call', '致电'],
  remind: {
    label: ['Remind', '提醒'],
    question: ['Send {{count}} reminders?', '发送 {{count}} 条提醒？'],
    hint: ['They reach the patients’ apps at once.', '提醒会立即发到患者端。'],
    done_one: ['Reminder sent.', '已发送 {{count}} 条提醒。'],
    done_other: ['{{count}} reminders sent.', '已发送 {{count}} 条提醒。'],
    left: [
      '{{count}} cannot be reached in the app: call them.',
      '另有 {{count}} 项无法通过患者端提醒，请致电。',
    ],
  },
  reschedule: {
    label: ['Reschedule', '改期'],
    question_one: ['Reschedule this form', '为 {{count}} 项随访改期'],
    question_other: ['Reschedule {{count}} forms', '为 {{count}} 项随访改期'],
    date: ['New due date', '新的截止日期'],
    hint: [
      'A pending form takes the later ones of its series or plan along. An overdue one moves alone.',
      '待填写的随访改期后，同一系列或计划中其后的随访一并顺延；已逾期的只改本次。',
    ],
    done_one: ['Rescheduled.', '已改期 {{count}} 项。'],
    done_other: ['{{count}} rescheduled.', '已改期 {{count}} 项。'],
    left: [
      '{{count}} left: closed, or the date clashes with their series.',
      '另有 {{count}} 项已结束或与同系列的日期冲突，未改动。',
    ],
  },
  skip: {
    label: ['Skip', '跳过'],
    one: ['Skip this one', '跳过本次'],
    question_one: ['Skip this form?', '跳过 {{count}} 项随访？'],
    question_other: ['Skip {{count}} forms?', '跳过 {{count}} 项随访？'],
    hint: [
      'A skipped form can no longer be answered. A series or plan goes on with its next one.',
      '跳过后不能再填写；系列或计划中的下一次随访照常进行。',
    ],
    done_one: ['Skipped.', '已跳过 {{count}} 项。'],
    done_other: ['{{count}} skipped.', '已跳过 {{count}} 项。'],
    left: ['{{count}} already closed.', '另有 {{count}} 项已结束。'],
  },
  stop: {
    label: ['Stop', '终止'],
    series: ['Stop the series', '终止该系列'],
    plan: ['Stop the plan', '终止该计划'],
    question_one: ['Stop this series or plan?', '终止 {{count}} 个系列或计划？'],
    question_other: ['Stop {{count}} series or plans?', '终止 {{count}} 个系列或计划？'],
    hint: [
      'Pending and overdue forms are cancelled, and no more are sent. Answers on file stay.',
      '待填写和已逾期的随访都将取消，之后不再发送；已提交的答案会保留。',
    ],
    done_one: ['Stopped.', '已终止 {{count}} 项。'],
    done_other: ['{{count}} stopped.', '已终止 {{count}} 项。'],
    left: ['{{count}} had already ended.', '另有 {{count}} 项已结束。'],
  },
};
