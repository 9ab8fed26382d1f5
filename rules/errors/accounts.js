export default {
  wrong_code: {
    status: 400,
    en: 'That code is wrong or has expired. Check it, or ask for a new one.',
    zh: '验证码错误或已过期，请核对或重新获取。',
  },
  too_many_wrong_codes: {
    status: 400,
    en: 'After five wrong tries, this code no longer works. Ask for a new one.',
    zh: '验证码已输错 5 次，现已失效，请重新获取。',
  },
  email_not_allowed: {
    status: 400,
    en: 'Sign in with your work address, which ends in {{domains}}.',
    zh: '请使用以 {{domains}} 结尾的工作邮箱登录。',
  },
  not_signed_in: { status: 401, en: 'Sign in to continue.', zh: '请先登录。' },
  no_studio: { status: 403, en: 'You do not belong to a studio.', zh: '您尚未加入工作室。' },
  owner_only: {
    status: 403,
    en: 'Only the studio’s owner can do this.',
    zh: '只有工作室负责人可以执行此操作。',
  },
  wrong_invite_code: {
    status: 404,
    en: 'No studio has this invite code. Ask its owner for the current one.',
    zh: '邀请码无效，请向工作室负责人索取最新邀请码。',
  },
  already_in_studio: {
    status: 409,
    en: 'You already belong to a studio.',
    zh: '您已加入一个工作室。',
  },
  owner_not_removable: {
    status: 409,
    en: 'The owner cannot be removed.',
    zh: '不能移除工作室负责人。',
  },
  owner_cannot_leave: {
    status: 409,
    en: 'Make another member the owner before you leave.',
    zh: '请先将工作室转让给其他成员，再退出。',
  },
  studio_has_members: {
    status: 409,
    en: 'A studio that has other members cannot be deleted.',
    zh: '工作室还有其他成员，不能删除。',
  },
  studio_has_patients: {
    status: 409,
    en: 'A studio that has patients, even archived ones, cannot be deleted.',
    zh: '工作室还有患者（含已归档），不能删除。',
  },
  mail_failed: {
    status: 503,
    en: 'The server could not send the e-mail. Try again, or tell your administrator.',
    zh: '邮件发送失败，请重试或联系管理员。',
  },
};
