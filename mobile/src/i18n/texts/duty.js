export default {
  title: ['Duty', '值班'],
  now: ['On duty now', '当前值班'],
  nowNamed: ['On duty now: {{name}}', '当前值班：{{name}}'],
  reasons: {
    period: ['By the weekly roster', '按每周排班'],
    change: ['By a one-off change', '临时调班'],
    owner: ['The owner, as nobody else is set', '未排班，由负责人值班'],
    cover: ['Covering for {{name}}, who is away', '{{name}}休假中，代为值班'],
  },
  ownerOnly: ['The studio’s owner sets these.', '由工作室负责人设置。'],
  everyDay: ['Every day', '每天'],
  span: ['{{from}} – {{to}}', '{{from}} – {{to}}'],
  overnight: ['{{from}} – {{to}} the next day', '{{from}} – 次日 {{to}}'],
  overlap: ['Where two overlap, the lower one counts.', '时间重叠时，以靠下的一条为准。'],
  periods: {
    title: ['Weekly roster', '每周排班'],
    one: ['Weekly period', '每周值班时段'],
    add: ['Add a period', '添加时段'],
    none: ['No periods yet, so the owner is on duty.', '尚未排班，由负责人值班。'],
    overnightHint: [
      'An end at or before the start is on the next day.',
      '结束时间不晚于开始时间时，按次日计算。',
    ],
    deleteTitle: ['Delete this period?', '删除此时段？'],
  },
  changes: {
    title: ['One-off changes', '临时调班'],
    one: ['One-off change', '临时调班'],
    add: ['Add a change', '添加调班'],
    none: [
      'None ahead. A change goes before the weekly roster.',
      '暂无调班。临时调班优先于每周排班。',
    ],
    deleteTitle: ['Delete this change?', '删除此调班？'],
  },
  fields: {
    userId: ['On duty', '值班人'],
    days: ['Starts on', '星期（按开始当天）'],
    fromDate: ['Start date', '开始日期'],
    from: ['Start time', '开始时间'],
    toDate: ['End date', '结束日期'],
    to: ['End time', '结束时间'],
  },
  deletedMeanwhile: [
    'This has since been deleted. Save to add it again.',
    '此安排已被删除，保存可重新添加。',
  ],
  escalation: {
    title: ['Escalation', '逐级通知'],
    how: [
      'An urgent concern alerts the team at once. If nobody takes or resolves it in {{count}} min, the member on duty gets an e-mail, and {{count}} min later everyone who is not away.',
      '紧急事项会立即提醒团队。{{count}} 分钟内无人接手或处理，将向值班人发送邮件；再过 {{count}} 分钟，向所有未休假的成员发送。',
    ],
    off: [
      'Escalation is off. Nobody gets an e-mail about an urgent concern.',
      '逐级通知已关闭，紧急事项不会向任何人发送邮件。',
    ],
    isOn: ['Escalate by e-mail', '通过邮件逐级通知'],
    turnOffTitle: ['Turn escalation off?', '关闭逐级通知？'],
    turnOffHint: [
      'An urgent concern will alert once, and then wait until someone opens the app.',
      '紧急事项将只提醒一次，之后只能等有人打开应用才会被看到。',
    ],
    turnOff: ['Turn off', '确认关闭'],
    delay: ['Time between steps', '每级间隔'],
    minutes: ['{{count}} min', '{{count}} 分钟'],
    minutesLabel: ['Minutes', '分钟'],
    minutesHint: [
      'From 1 to 240. It also applies to concerns that are already waiting.',
      '1 至 240 分钟，对正在等待的事项同样生效。',
    ],
  },
  noMail: {
    text: [
      'Nobody can be woken: the server cannot send e-mail. Ask your administrator to set SMTP_URL.',
      '无法叫醒任何人：服务器不能发送邮件。请联系管理员设置 SMTP_URL。',
    ],
    withGateway: [
      'Nobody can be woken by e-mail, only by your push gateway. Ask your administrator to set SMTP_URL.',
      '无法通过邮件叫醒任何人，只能依靠推送网关。请联系管理员设置 SMTP_URL。',
    ],
  },
  steps: {
    kinds: {
      alert: ['Alert in the app', '应用内提醒'],
      duty: ['E-mail to the member on duty', '邮件通知值班人'],
      everyone: ['E-mail to everyone', '邮件通知全体成员'],
    },
    states: {
      sent: ['Sent to {{names}}', '已发送：{{names}}'],
      sending: ['Sending to {{names}}', '正在发送：{{names}}'],
      retrying: ['Not sent yet, trying again: {{names}}', '尚未发出，正在重试：{{names}}'],
      failed: ['Failed, no more tries: {{names}}', '发送失败，不再重试：{{names}}'],
      unconfigured: [
        'Not sent, as there is no mail server: {{names}}',
        '未配置邮件服务器，未能发送：{{names}}',
      ],
      dropped: ['Not sent, and called off: {{names}}', '未发出，已取消：{{names}}'],
      no_device: ['No device allows notifications: {{names}}', '没有已开启通知的设备：{{names}}'],
      repeat: [
        'Not repeated: the team had just been alerted to the same thing.',
        '刚刚已就同类情况提醒过团队，未重复提醒。',
      ],
      nobody: ['There was nobody else to alert.', '没有其他可提醒的成员。'],
    },
    gateway: {
      sent: ['Push gateway: sent', '推送网关：已发送'],
      sending: ['Push gateway: sending', '推送网关：正在发送'],
      retrying: ['Push gateway: trying again', '推送网关：正在重试'],
      failed: ['Push gateway: failed', '推送网关：发送失败'],
      unconfigured: ['Push gateway: no longer set up', '推送网关：已停用'],
      dropped: ['Push gateway: called off', '推送网关：已取消'],
    },
    next: {
      duty: ['Next: e-mail to the member on duty', '下一步：邮件通知值班人'],
      everyone: ['Next: e-mail to everyone', '下一步：邮件通知全体成员'],
    },
    unlessTaken: [
      'Unless someone takes or resolves this first',
      '若此前有人接手或处理，则不再发送',
    ],
    willFail: ['It cannot be sent, as there is no mail server', '未配置邮件服务器，届时无法发送'],
    noNext: {
      off: ['No e-mail follows: escalation is off.', '逐级通知已关闭，不会发送邮件。'],
      finished: [
        'That was the last step, and nobody has taken this yet.',
        '已是最后一级通知，目前仍无人接手。',
      ],
      taken: ['Escalation has stopped, as this is taken.', '已有人接手，逐级通知已停止。'],
      never: [
        'No e-mail follows: this dates from before escalation.',
        '此事项产生于启用逐级通知之前，不会发送邮件。',
      ],
    },
  },
  away: {
    title: ['Away', '休假'],
    summary: ['Hand your claims and duty to a colleague', '将认领的咨询和值班交给同事'],
    until: ['Away until {{date}}', '休假至 {{date}}'],
    lastDay: ['Last day away', '休假最后一天'],
    cover: ['Who covers for you', '代班同事'],
    effect: [
      'It starts now. Your colleague gets every consultation that you have claimed, and your duty. Urgent concerns that you had taken escalate again until someone takes them. You are alerted only to team chat and to notes that name you.',
      '休假立即开始。您认领的全部咨询和值班将交给这位同事；您已接手的紧急事项会重新逐级通知，直到有人接手。休假期间，您只会收到团队消息和提到您的备注的提醒。',
    ],
    go: ['Hand over and go away', '交接并开始休假'],
    coveredBy: ['{{name}} covers your duty.', '您的值班由{{name}}代班。'],
    uncovered: [
      'The colleague who covered for you has left. Choose another.',
      '为您代班的同事已离开工作室，请另选一位。',
    ],
    back: ['I’m back', '结束休假'],
    backHint: [
      'When you are back, your duty returns to you. Consultations stay with your colleague.',
      '休假结束后值班恢复，已转交的咨询仍由同事负责。',
    ],
    change: ['Change date or colleague', '修改日期或代班同事'],
    nobody: ['Nobody can cover for you', '暂时无人可以代班'],
    aloneHint: ['Invite a colleague in Members first.', '请先在“成员”中邀请同事。'],
    allAwayHint: [
      'All your colleagues are away. One of them has to come back first.',
      '其他同事都在休假，需有人先结束休假。',
    ],
  },
};
