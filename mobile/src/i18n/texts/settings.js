export default {
  title: ['Me', '我的'],
  editProfile: ['Edit profile', '编辑资料'],
  members: ['Members', '成员'],
  owner: ['Owner', '负责人'],
  inviteHint: ['Colleagues join with this code.', '同事可凭此邀请码加入。'],
  inviteMessage: [
    'Join {{studio}} on AF Doctor with the invite code {{code}}.',
    '请在“房颤医生”中输入邀请码 {{code}}，加入{{studio}}。',
  ],
  language: ['Language', '语言'],
};
