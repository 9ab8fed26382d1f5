export default {
  title: ['App lock', '应用锁'],
  hint: [
    'Asks for your face, fingerprint or passcode at start, and after 5 minutes away.',
    '启动应用或离开 5 分钟后返回时，需验证面容、指纹或锁屏密码。',
  ],
  phonesOnly: [
    'The lock is for phones. In a browser, sign out or lock the computer.',
    '应用锁仅适用于手机。使用浏览器时，请退出登录或锁定电脑。',
  ],
  turnOnTitle: ['Turn the lock on?', '开启应用锁？'],
  turnOn: ['Turn on', '开启'],
  locked: ['AF Doctor is locked', '房颤医生已锁定'],
  prompt: ['Unlock AF Doctor', '解锁房颤医生'],
  usePasscode: ['Use passcode', '使用密码'],
  unlock: ['Unlock', '解锁'],
  useCode: ['E-mail me a code', '通过邮箱验证码解锁'],
  unavailable: [
    'This phone offers no face, fingerprint or passcode check, so unlocking takes a new e-mail code and a connection.',
    '本机无法验证面容、指纹或锁屏密码，每次解锁都需要联网获取新的邮箱验证码。',
  ],
};
