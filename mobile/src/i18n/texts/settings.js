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
  leaving: {
    label: ['Leave studio', '退出工作室'],
    title: ['Leave {{name}}?', '退出“{{name}}”？'],
    hint: [
      'You lose access at once. Your claims and the concerns you took are released, your shifts are removed and your scheduled notices are cancelled. What you wrote stays. To return, you need the new invite code.',
      '您将立即失去访问权限。您认领的咨询和接手的事项会被释放，排班会被删除，定时通知会被取消，已写的内容保留。重新加入需使用新的邀请码。',
    ],
    confirm: ['Leave', '退出'],
  },
  deleting: {
    label: ['Delete studio', '删除工作室'],
    title: ['Delete {{name}}?', '删除“{{name}}”？'],
    hint: [
      'Only a studio with no patients can be deleted. Its tags, templates, plans, notices, chats, settings and audit trail go with it, for good. You can then join or create another.',
      '只有没有患者的工作室才能删除。其标签、模板、随访计划、通知、聊天、设置和操作记录将一并永久删除。之后您可以加入或新建其他工作室。',
    ],
    confirm: ['Delete', '删除'],
  },
  unsentIsLost: ['This is discarded too.', '这些内容也将被丢弃。'],
  otherDevices: {
    label: ['Sign out other devices', '退出其他设备'],
    detail: ['For a lost phone or a shared computer', '适用于手机丢失或用过公用电脑'],
    title: ['Sign out your other devices?', '退出其他所有设备？'],
    hint: [
      'They lose access to the server at once, and need a new e-mail code. This device stays signed in.',
      '其他设备将立即无法访问服务器，须用新的邮箱验证码登录。本机保持登录。',
    ],
    confirm: ['Sign them out', '全部退出'],
    done: ['Your other devices are signed out', '已退出其他设备'],
  },
  timeZone: ['Time zone', '时区'],
  timeZoneHint: [
    'Times, due dates and daily limits follow it, for every member.',
    '所有成员看到的时间、截止日期和每日限额均以此为准。',
  ],
  searchZones: ['City, country or UTC offset', '城市、国家或 UTC 时差'],
  noZone: ['No time zone matches', '没有匹配的时区'],
  noZoneHint: [
    'Try a large city nearby, or an offset such as +8.',
    '请尝试附近的大城市，或输入时差，如 +8。',
  ],
  deviceZone: ['this device', '本机'],
};
