export default {
  title: ['Me', '我的'],
  editProfile: ['Edit profile', '编辑资料'],
  studio: ['Studio', '工作室'],
  device: ['This device', '本机设置'],
  language: ['Language', '语言'],
  members: ['Members', '成员'],
  owner: ['Owner', '负责人'],
  invite: ['Invite a colleague', '邀请同事'],
  inviteHint: [
    'Whoever joins with this code can see every patient.',
    '凭此邀请码加入的人可以查看全部患者。',
  ],
  askOwner: ['The owner has the invite code.', '请向工作室负责人索取邀请码。'],
  inviteMessage: [
    'Join {{studio}} on AF Doctor with the invite code {{code}}.',
    '请在“房颤医生”中输入邀请码 {{code}}，加入{{studio}}。',
  ],
  removal: {
    label: ['Remove from studio', '移出工作室'],
    title: ['Remove {{name}}?', '将{{name}}移出工作室？'],
    hint: [
      'They lose access at once, their claims are released and they leave the duty roster. What they wrote stays. The studio gets a new invite code.',
      '对方将立即失去访问权限，其认领的咨询会被释放，排班会被删除，已写的内容保留。工作室邀请码将同时更换。',
    ],
    confirm: ['Remove', '移出'],
  },
  handOver: {
    label: ['Make owner', '转让为负责人'],
    title: ['Hand the studio to {{name}}?', '将工作室转让给{{name}}？'],
    hint: [
      'You become an ordinary member. Only the new owner can hand it back.',
      '您将成为普通成员，只有新负责人才能再次转让。',
    ],
    confirm: ['Hand over', '转让'],
  },
  timeZone: ['Time zone', '时区'],
  timeZoneName: ['Zone name', '时区名称'],
  timeZoneHint: [
    'Times, due dates and daily limits follow it, for every member. Beijing time is Asia/Shanghai.',
    '所有成员看到的时间、截止日期和每日限额均以此为准。北京时间为 Asia/Shanghai。',
  ],
  deviceZone: ['{{zone}} (this device)', '{{zone}}（本机）'],
};
