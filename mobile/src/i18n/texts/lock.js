export default {
  title: ['App lock', '应用锁'],
  hint: [
    'Asks for your face, fingerprint or passcode at start, and after 5 minutes away.',
    '启动应用或离开 5 分钟后返回时，需验证面容、指纹或锁屏密码。',
  ],
  browserHint: [
    'Asks for this device’s face, fingerprint or PIN check when the page loads, and after 5 idle minutes.',
    '打开页面或 5 分钟无操作后，需验证本设备的面容、指纹或 PIN 码。',
  ],
  turnOnTitle: ['Turn the lock on?', '开启应用锁？'],
  turnOn: ['Turn on', '开启'],
  locked: ['AF Doctor is locked', '房颤医生已锁定'],
  prompt: ['Unlock AF Doctor', '解锁房颤医生'],
  usePasscode: ['Use passcode', '使用密码'],
  unlock: ['Unlock', '解锁'],
  useCode: ['E-mail me a code', '通过邮箱验证码解锁'],
  switchUser: ['Sign in as someone else', '换一个账号登录'],
  switchUserHint: [
    'This device holds drafts or unsent messages. They are discarded if someone else signs in.',
    '本机还有草稿或未发送的消息，其他人登录后将被丢弃。',
  ],
  unavailable: [
    'No face, fingerprint or passcode check is available here, so unlocking takes a new e-mail code and a connection.',
    '本机无法验证面容、指纹或锁屏密码，每次解锁都需要联网获取新的邮箱验证码。',
  ],
};
