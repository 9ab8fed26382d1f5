export default {
  title: ['Notifications', '通知'],
  text: ['New consultation', '新咨询'],
  refused: [
    'Notifications are off. New messages show only while the app is open.',
    '通知未开启，只有打开应用时才能看到新消息。',
  ],
  topics: {
    consultations: ['Consultation messages', '咨询消息'],
    readings: ['Flagged readings', '异常测量数据'],
    followUps: ['Follow-ups to review', '待审核的随访'],
    chat: ['Team messages', '团队消息'],
  },
  hint: [
    'For privacy, each reads “New consultation”. Unless your clinic has added a push service, they arrive only while the app is running. On duty, you are alerted to urgent concerns whatever is switched off.',
    '为保护隐私，通知一律显示“新咨询”。除非医院接入了推送服务，否则只有应用运行时才能收到。值班期间，紧急事项的提醒不受这些开关影响。',
  ],
  channels: {
    routine: ['Alerts', '提醒'],
    urgent: ['Urgent concerns', '紧急事项'],
    reachable: ['Stay reachable', '保持在线'],
  },
  reachable: {
    title: ['Stay reachable', '保持在线'],
    hint: [
      'Keeps the app running, so that alerts arrive with the screen off. It uses more battery.',
      '让应用持续运行，熄屏后也能收到提醒。耗电会增加。',
    ],
    hintWhileOn: [
      'Alerts arrive while “Stay reachable” shows among your notifications. If it goes, or the phone restarts, open the app. On many phones you must also allow the app to run in the background.',
      '通知栏显示“保持在线”时即可收到提醒。如果它消失了或手机重启过，请重新打开应用。许多手机还需要在系统设置中允许本应用自启动和后台运行。',
    ],
    connected: ['Connected. Alerts will arrive.', '已连接，可以收到提醒。'],
    connecting: ['Connecting. Alerts cannot arrive yet.', '正在连接，暂时收不到提醒。'],
    failed: [
      'The phone would not start this. Switch it off and on again.',
      '手机未能启动此功能，请关闭后重新开启。',
    ],
    onDuty: [
      'You are on duty. Without this, you may miss urgent alerts.',
      '您正在值班。不开启可能会错过紧急提醒。',
    ],
    offerTitle: ['You are on duty', '您正在值班'],
    offer: [
      'Keep the app running, so that urgent alerts ring with the screen off? It uses more battery. You can switch it off in Me.',
      '是否让应用持续运行，使紧急提醒在熄屏时也能响铃？耗电会增加，可随时在“我的”中关闭。',
    ],
    notNow: ['Not now', '暂不'],
    batteryTitle: ['One more step', '还差一步'],
    battery: [
      'Battery saving may stop alerts. In the battery settings, find this app under “All apps” and choose “Don’t optimise” or “Unrestricted”.',
      '省电功能可能会中断提醒。请在电池设置的“所有应用”中找到本应用，选择“不优化”或“无限制”。',
    ],
    openBattery: ['Battery settings', '电池设置'],
  },
};
