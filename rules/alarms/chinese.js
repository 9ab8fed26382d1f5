// The Chinese alarm vocabulary. Write simplified characters; traditional ones are folded to them.
// Gaps are counted in characters.
import { combine, inClause, inSentence, wording } from './wording.js';

const list = ([words]) => words.trim().split(/\s+/);

// Words that several kinds use

const CANNOT = list`不能 无法 没法 没办法 不敢 难以 不会`;
const SUDDENLY = list`突然 忽然 突发 猛然 一下子 一下就`;
const SUSPECTED = list`好像 像是 是不是 不会是 可能是 怀疑 疑似 怕是 突发 突然 急性`;
const OTHER_BODY_PARTS = list`
  头 脑 太阳穴 眼 耳 鼻 牙 嘴 口腔 舌 舌头 乳头 指头 脸 下巴 咽 喉 嗓 颈 脖 肩 背 腰 胃 腹 肚 肝 胆 肾 肠 乳
  手 臂 胳膊 上肢 下肢 四肢 腿 膝 脚 足 踝 趾 臀 屁股 肛 尿 阴 关节 肌肉 全身 浑身 周身 身体 身上
  皮肤 伤口 刀口 切口 针眼 穿刺 腹股沟`;
const TESTS = list`检查 彩超 B超 超声 造影 CT 核磁 拍片 化验`;

// Chest pain or pressure

const CHEST_PAIN = list`
  胸痛 胸疼 心绞痛 心绞疼 心较痛 心胶痛 心交痛 心搅痛 心脚痛 心角痛 凶痛 匈痛 心如刀绞`;
const CHEST = list`
  胸 胸口 胸部 胸前 前胸 左胸 右胸 胸骨 胸膛 胸腔 胸间 胸脯 胸肌 胸部肌肉 心口 心窝 心前 心前区 心区 心尖 心头
  凶口 匈口 兄口 剑突 肋间 左乳下 左乳房下 乳房上方 两乳之间 两乳中间`;
const HEART = list`心脏 心藏 心臓 心房`;
const HEART_IN_SHORT = list`心 心里`;
const HEARTBEAT = list`心跳 心慌 心悸 心闷 早搏 房颤`;
const NEXT_TO_CHEST = list`背 肩 臂 胳膊 腋 肋 胃 腹 脖 颈 喉 咽 嗓 头`;
const AND = list`和 及 与 跟 、 连着`;
const STUFFY = list`闷 慌 悸 气短 堵 憋 不适 不舒服 难受`;
const PAIN = list`痛 疼 疼痛 庝 针扎 针刺 刀割 刀绞 绞着 撕裂`;
const PRESSURE = list`
  压迫 压榨 压着 压住 压得 压的 压了 被压 重压 石头 紧缩 发紧 很紧 好紧 紧绷 紧束 紧抽 抽紧 束缚
  勒 揪 攥 火烧 烧灼`;
const HEART_ATTACK = list`心梗 心肌梗`;

// Fainting or being unconscious

const FAINTING = [
  ...combine(list`晕 昏`, list`倒 厥 过去 了过去 死过去 在地 到在 到了`),
  ...combine(list`晕 昏`, list`阙 蹶 撅 绝 决`),
  ...combine(list`失去 丧失 没 没有 没了 没有了 无`, list`意识`),
  ...list`昏迷 休克 不省人事 人事不省 不醒人事 人事不知 叫不醒 喊不醒 唤不醒 叫不应 喊不应`,
  ...list`失去知觉 失去了知觉 失去了意识 眼前一黑 两眼一黑 黑蒙 黑朦 黑矇 运倒 云倒 猝倒 晕低`,
  ...list`心脏骤停 心跳骤停 倒地不起 要晕了 倒在地 倒在了地 倒地上 昏睡不醒 人没知觉 人没有知觉 人就没知觉`,
];
const CONSCIOUSNESS = list`意识 神志 神智`;
const LOST = list`丧失 不清 模糊 全无 障碍 消失`;
const FELL_DOWN = list`倒地 倒在 倒下 栽倒 什么都不知道 啥都不知道`;
const DIZZY = list`晕 昏`;
const ON_THE_FLOOR = list`醒来在地 摔在地 躺在地 什么都不知道`;
const CALLED = list`叫 喊 推`;
const NO_RESPONSE = list`没反应 没有反应 无反应 不答应 不醒`;

// Stroke signs

const ONE_SIDE = list`左 右 一侧 一边 一只 一条 单侧 单边 半边 半侧 半个`;
const HALF_OF_BODY = [
  ...combine(list`半边 半侧 一侧 一边 左侧 右侧 左边 右边`, list`身 肢体 手脚 脸 面部 的身 的脸`),
  ...list`左半 右半 左肢 右肢 半身 半个身 半边 偏身`,
];
const LIMB = list`手 臂 胳膊 胳臂 腿 脚 肢 身 脸`;
const BOTH_SIDES = list`四肢 全身 浑身 双 两 周身`;
const WEAK = [
  ...combine(list`没 没有 无 没什么 使不上 用不上 使不出`, list`力 劲`),
  ...list`发软 乏力 力都没 劲都没 力气都没 力也没 劲也没 力气也没`,
];
const PARALYSED = [
  ...combine(CANNOT, list`动 活动 抬`),
  ...combine(list`抬 举 拿 握 抓`, list`不起 不动 不住 不了 不稳`),
  ...list`动不了 动弹不得 不听使唤 不好使 不灵 没知觉 没有知觉 没直觉 没有直觉 无知觉 失去知觉 瘫`,
];
const NUMB = list`麻 发木`;
const ARM = list`手 胳膊 胳臂 手臂`;
const LEG = list`腿 脚 下肢`;
const CANNOT_LIFT = list`抬不起 举不起 不听使唤`;
const PARALYSIS = list`偏瘫 半身不遂 面瘫 口眼歪斜 口眼㖞斜 歪嘴`;
const FACE = list`嘴 口角 脸 面部 舌头`;
const DROOPING = list`歪 斜 㖞 耷拉 下垂`;
const SPEECH = list`说话 讲话 口齿 吐字 言语 语言 发音`;
const SLURRED = list`不清 含糊 含混 模糊 不利 不流利 困难 障碍 不了 不出 大舌头`;
const CANNOT_SPEAK = [
  ...combine(list`说 讲`, list`不出话 不了话 不出来话 不清话 不成话`),
  ...combine(list`不能 无法 没法 不会`, list`说话 讲话`),
  ...list`口齿不清 话说不清 话都说不 话也说不 话说不出 话都不会说 失语 舌头硬 舌头僵 舌头发僵 舌头发硬 舌头打结 舌头不听使唤`,
];
const STROKE = list`中风 卒中 脑梗 脑血栓 脑出血 脑溢血`;
const HAD_A_STROKE = list`中风了 脑梗了 又中风 又脑梗`;
const BLIND = list`看不见 看不到 失明`;

// Bleeding

const BLACK_STOOL = list`黑便 黑大便 黑屎 黑粪 柏油便 柏油样 拉黑色 便黑 血便 便血 拉血`;
const STOOL = list`大便 便便 稀便 软便 粪便 屎 排便 拉的 拉出 大号 大变 大遍`;
const BLACK = list`黑 柏油 沥青 酱油`;
const OTHER_DARK_THINGS = list`脸 面色 眼 皮肤 嘴 舌 尿 小便 月经`;
const BLOOD_BROUGHT_UP = list`吐血 呕血 咳血 咯血 喀血 血痰`;
const BROUGHT_UP = list`吐 呕 咳 咯 痰`;
const BLOOD = list`血`;
const TRACES_OF_BLOOD = list`血丝 带血 血块 鲜血`;
const COFFEE_GROUNDS = list`咖啡色 咖啡样 咖啡渣`;
const RED = list`红色 粉红 鲜红`;
const NOT_FROM_INSIDE = list`牙 鼻 眼 阴道 下面 月经 怀孕 尿 便 验 查 抽`;
const WILL_NOT_STOP = [
  ...list`不止 不停 止不住 止不了 不住 停不下 停不了 没停 没有停 没止 没有止 未止 难止 一直流`,
  ...list`一直在流 还在流`,
  ...combine(CANNOT, list`止 停`),
];
const FOR_HOURS = list`小时 钟头 一夜 一晚上 一整天`;
const WITHOUT_STOPPING = list`不停 止不住 一直`;
const BLEEDING = list`出血 流血 冒血 渗血 鼻血`;
const HEAVY_BLEEDING = [
  ...list`大出血 大量出血 血流不止 止不住血 止不了血`,
  ...combine(list`流了 出了`, list`很多 好多 大量 大量的 很多的`, list`血 鼻血`),
];

// Being unable to breathe or to lie flat

const CANNOT_BREATHE = [
  ...combine(
    list`喘 透 上 出 吸 呼 提 换 缓 接 倒 唤 穿 踹 传`,
    list`不上 不过 不来 不了 不出 不到 不进 不起 不动 不上来 不过来 不出来`,
    list`气`,
  ),
  ...combine(list`气 气都 气也 气有点`, list`上不来 喘不 透不 接不上 提不上 吸不 出不来`),
  ...combine(list`不能 无法 没法 没办法 不敢 难以 难`, list`呼吸 喘气 透气`),
  ...list`喘不上来 喘不过来 上气不接下气 窒息 憋醒 憋得不能 憋得睡不 端坐呼吸 呼吸衰竭 唞唔到气 透唔到气`,
];
const BREATHING = list`呼吸 呼气 吸气 喘气 出气 喘息 乎吸 呼及 唿吸`;
const LABOURED = list`
  困难 苦难 因难 困哪 艰难 很难 好难 费力 费劲 费尽 吃力 不了 不上 不过来 不来 不到 不动 不出`;
const SWALLOWING_OR_WALKING = list`吞咽 走路 行走 排便 大便 小便 排尿 入睡`;
const CANNOT_LIE_FLAT = [
  ...combine(CANNOT, list`平躺 平卧 躺平 躺下 平睡 躺着`),
  ...combine(list`躺 平躺 平卧`, list`不下 不平 不了 不住`),
  ...combine(list`只能 只有 得 要`, list`坐着睡 坐起来睡`),
];
const LYING = list`躺下 平躺 一躺 平卧 躺着`;
const SHORT_OF_AIR = list`喘 憋`;

// A fall on the head, or a blow to it

const HEAD = list`头 头部 脑部 大脑 脑子 脑袋 脑壳 后脑 后脑勺 额头 前额 脑门 太阳穴`;
const STRUCK = list`摔 撞 磕 砸 嗑 跌`;
const STRUCK_ON = [
  ...combine(STRUCK, list`到 着 了 破 伤 在 倒了 的 得 击`),
  ...list`碰到 碰了 碰破 碰伤 伤到 伤了`,
];
const INJURED = list`着地 朝下 受伤 重伤 外伤 碰到 碰了 碰在 碰破`;
const FELL = list`摔 跌倒 跌了 滑倒 绊倒`;
const WOUND = list`包 流血 出血 破了 肿 痛 疼 缝`;
const CONCUSSION = list`脑震荡 脑外伤 撞头 碰头了`;

// A double dose or an overdose

const MEDICINE = list`
  药 胶囊 华法林 华发林 法华林 沙班 达比加群 拜瑞妥 泰毕全 艾乐妥 阿司匹林 阿斯匹林 氯吡格雷 波立维
  胺碘酮 可达龙 地高辛 倍他乐克 洛尔 普罗帕酮 心律平 决奈达隆 抗凝`;
const TOOK = list`吃 服 服用 喝 吞`;
const TOOK_TOO_MUCH = [
  ...combine(TOOK, list`多了 重了 重复 过量 超量 太多了 了太多 过多`),
  ...combine(list`多 重复 过量`, list`吃了 服了 服用了 喝了`),
];
const HAS_TAKEN = list`吃了 服了 服用了 吃过 吃成`;
const TWICE = list`两次 两遍 两回 2次 2遍 两份 两顿`;
const BY_MISTAKE = list`不小心 误 错 忘 以为 糊涂 记不`;
const TOOK_AGAIN = combine(list`又 再`, list`吃了 服了 服用了`);
const DOSE = list`片 粒 颗 次 遍 顿 倍 份`;
const TOOK_EXTRA = combine(list`多`, list`吃了 服了 服用了`);
const TABLETS = list`片 粒 颗 次`;
const SEVERAL = list`两 二 三 四 五 几 好几 2 3 4 5`;
const DOUBLE = list`双倍 两倍 2倍 加倍 双份 三倍`;
const A_BOTTLE = list`一整瓶 整瓶 半瓶 一瓶 一整盒 整盒 一把 大量`;
const FOOD = list`饭 菜 肉 酒 水 茶 果 糖 面包 饼 蛋 东西`;
const OVERDOSE = [
  ...combine(list`药 药物 剂量`, list`过量 超量`),
  ...combine(list`重复 过量 超量`, list`服药 吃药 用药 服用`),
  ...combine(list`双倍 两倍 2倍`, list`剂量 药量 的剂量 的药 的量`),
  ...list`吃错药 吃错了药 服错药 药吃错 误服 吃重了`,
];

const wordings = {
  chestPain: [
    wording(CHEST_PAIN),
    wording(CHEST, inSentence(14, OTHER_BODY_PARTS, TESTS), PAIN),
    wording(CHEST, inClause(22, OTHER_BODY_PARTS, TESTS), PAIN),
    wording(HEART, inSentence(14, OTHER_BODY_PARTS, TESTS), PAIN),
    wording(HEART_IN_SHORT, inClause(6, OTHER_BODY_PARTS, TESTS), PAIN),
    wording(HEARTBEAT, inClause(8, OTHER_BODY_PARTS, TESTS), PAIN),
    wording(CHEST, inSentence(4, STUFFY), NEXT_TO_CHEST, inSentence(8, STUFFY), PAIN),
    wording(HEART, inClause(2, STUFFY), NEXT_TO_CHEST, inClause(5, STUFFY), PAIN),
    wording(CHEST, inClause(4, STUFFY), AND, inClause(8, STUFFY), PAIN),
    wording(CHEST, inSentence(10, OTHER_BODY_PARTS, TESTS), PRESSURE),
    wording(HEART, inClause(8, OTHER_BODY_PARTS, TESTS), PRESSURE),
    wording(PRESSURE, inClause(2), CHEST),
    wording(SUSPECTED, inClause(2), HEART_ATTACK),
  ],
  fainting: [
    wording(FAINTING),
    wording(CONSCIOUSNESS, inClause(3), LOST),
    wording(SUDDENLY, inClause(3), FELL_DOWN),
    wording(DIZZY, inSentence(6), ON_THE_FLOOR),
    wording(CALLED, inClause(4), NO_RESPONSE),
  ],
  stroke: [
    wording(ONE_SIDE, inClause(3), LIMB, inSentence(7, BOTH_SIDES), PARALYSED),
    wording(ONE_SIDE, inClause(3), LIMB, inClause(7, BOTH_SIDES), WEAK),
    wording(HALF_OF_BODY, inClause(6, BOTH_SIDES), NUMB),
    wording(HALF_OF_BODY, inClause(6, BOTH_SIDES), WEAK),
    wording(HALF_OF_BODY, inClause(6, BOTH_SIDES), PARALYSED),
    wording(SUDDENLY, inClause(4), LIMB, inClause(5), PARALYSED),
    wording(LIMB, inClause(2), SUDDENLY, inClause(4), PARALYSED),
    wording(SUDDENLY, inClause(4), ONE_SIDE, inClause(2), LIMB, inClause(4), NUMB),
    wording(ONE_SIDE, inClause(2), LIMB, inClause(2), SUDDENLY, inClause(3), NUMB),
    wording(ONE_SIDE, inClause(2), ARM, inClause(4), LEG, inClause(4), NUMB),
    wording(ARM, inClause(3), CANNOT_LIFT),
    wording(PARALYSIS),
    wording(FACE, inClause(6), DROOPING),
    wording(CANNOT_SPEAK),
    wording(SPEECH, inClause(5, BREATHING), SLURRED),
    wording(SUDDENLY, inClause(5), BLIND),
    wording(SUSPECTED, inClause(2), STROKE),
    wording(HAD_A_STROKE),
  ],
  bleeding: [
    wording(BLACK_STOOL),
    wording(STOOL, inSentence(9, OTHER_DARK_THINGS), BLACK),
    wording(BLACK, inClause(3), STOOL),
    wording(STOOL, inClause(6, TESTS), BLOOD),
    wording(BLOOD_BROUGHT_UP),
    wording(BROUGHT_UP, inClause(7, NOT_FROM_INSIDE), BLOOD),
    wording(BROUGHT_UP, inClause(7, NOT_FROM_INSIDE), COFFEE_GROUNDS),
    wording(BROUGHT_UP, inSentence(12, NOT_FROM_INSIDE), TRACES_OF_BLOOD),
    wording(list`痰`, inClause(4), RED),
    wording(HEAVY_BLEEDING),
    wording(BLOOD, inClause(6), WILL_NOT_STOP),
    wording(BLEEDING, inSentence(14), WILL_NOT_STOP),
    wording(BLOOD, inClause(1), list`流了`, inClause(4), FOR_HOURS),
    wording(WITHOUT_STOPPING, inClause(3), BLEEDING),
  ],
  breathing: [
    wording(CANNOT_BREATHE),
    wording(BREATHING, inClause(6, SWALLOWING_OR_WALKING), LABOURED),
    wording(list`气`, inClause(6), list`提不上来 上不来`),
    wording(CANNOT_LIE_FLAT),
    wording(LYING, inClause(4), SHORT_OF_AIR),
  ],
  headInjury: [
    wording(STRUCK_ON, inClause(3), HEAD),
    wording(HEAD, inClause(6, DIZZY), STRUCK),
    wording(HEAD, inClause(3), INJURED),
    wording(FELL, inSentence(10), HEAD, inClause(6), WOUND),
    wording(CONCUSSION),
  ],
  overdose: [
    wording(OVERDOSE),
    wording(MEDICINE, inClause(6, FOOD), TOOK_TOO_MUCH),
    wording(TOOK_TOO_MUCH, inClause(6, FOOD), MEDICINE),
    wording(TOOK_EXTRA, inClause(2), TABLETS),
    wording(TOOK, inClause(3), DOUBLE),
    wording(MEDICINE, inClause(5), HAS_TAKEN, TWICE),
    wording(HAS_TAKEN, TWICE, inClause(4, FOOD), MEDICINE),
    wording(list`误吃 误食 吃错`, inClause(6, FOOD), MEDICINE),
    wording(BY_MISTAKE, inSentence(10, FOOD), HAS_TAKEN, TWICE),
    wording(list`不小心 误`, inClause(4, FOOD), HAS_TAKEN, SEVERAL, TABLETS),
    wording(list`吃成了 吃成`, SEVERAL, TABLETS),
    wording(BY_MISTAKE, inSentence(12, FOOD), TOOK_AGAIN, inClause(2), DOSE),
    wording(list`两天 两顿 两次`, inClause(1), MEDICINE, inClause(2), list`一起 一块 一次`),
    wording(list`本来 应该`, inSentence(10, FOOD), list`结果 却`, HAS_TAKEN, SEVERAL, TABLETS),
    wording(TOOK, inClause(1), A_BOTTLE, inClause(3, FOOD), MEDICINE),
  ],
};

// Longer words that only look like one of the above.
const harmless = [
  ...list`担心 恶心 小心 放心 开心 关心 伤心 安心 耐心 中心 手心 脚心 掌心 足心 眉心 背心 胎心`,
  ...list`心情 心理 心电图 冠心病 胸片 胸透 胸罩 文胸 胸椎 隆胸 丰胸`,
  ...list`痛苦 痛快 痛风 痛经 止痛 止疼 镇痛 疼爱`,
  ...combine(list`很 好 真 太 让人 看着 看了`, list`心疼 心痛`),
  ...combine(list`心疼`, list`孩子 他 她 钱 宝宝`),
  ...list`血压 血糖 血脂 血管 血常规 血氧 血栓 血小板 血清 血项 血象 血沉 血检 血红 血钾`,
  ...list`贫血 缺血 供血 验血 抽血 查血 采血 气血 补血 活血 充血 输血 献血`,
  ...list`左右 手术 下半身 上半身 麻烦 麻醉 麻药 荨麻疹 黑芝麻 黑木耳 呼吸科 呼吸道 呼吸机`,
  ...list`头孢 头发 骨头 指头 拳头 枕头 石头 床头 乳头 龟头 低头 回头 开头 跟头 舌头`,
  ...list`头晕绝 头晕决 头晕到了 弯腰 鼻屎 眼屎 耳屎 小便黑 保不住 忍不住 半个月 半个小时 半个多`,
  ...list`没有意识到 没意识到`,
];

const negation = {
  ofList: list`无 没 没有 未 否认 不伴 冇 木有`,
  ofWord: list`不 不是 唔`,
  fillers: list`有 过 再 曾 见 会 出现 发生 发现 发作 感觉 感到 觉得 明显 明显的 任何 什么 啥 伴 发 带 胸闷`,
  joiners: list`、 或 或者 或是 及 以及 和 与 跟 /`,
  closers: [],
  symptoms: [
    ...list`
      发热 发烧 咳嗽 咳痰 头晕 头昏 眩晕 头痛 头疼 心慌 心悸 胸闷 气短 气促 气喘 憋气 乏力 出汗
      大汗 冷汗 恶心 呕吐 腹痛 腹泻 水肿 浮肿 抽搐 麻木 皮疹 瘀斑 血尿 牙龈 不适 呼吸困难`,
    ...[CHEST_PAIN, CHEST, HEART, PAIN, FAINTING, PARALYSIS, CANNOT_SPEAK].flat(),
    ...[BLACK_STOOL, BLOOD_BROUGHT_UP, BLEEDING, CANNOT_BREATHE].flat(),
  ],
  assertions: list`
    很 好痛 好疼 特别 非常 有点 有些 一直 还在 还是 又犯 又来 越来越 加重 厉害 严重 得 的厉害
    这么 那么 过这么 过那么 成这样 是疼 是痛 就是 吧`,
  returns: list`又犯了 又有了 又来了 又开始了 又疼 又痛 今天有了 现在有了 才会 才有`,
  lookAlikes: [
    wording(
      list`有没有 有没 有无 有木有 是不是 会不会 要不 要不是 痛不 疼不 不过 时有时无 若有若无`,
    ),
    wording(
      list`以前 之前 从前 原来 本来 原本 起初 不是 并非 才能 怎样 如何 没有一天 没有哪天 没一天`,
      inClause(4),
      list`没 没有 无 未 不`,
    ),
  ],
};

export const CHINESE = { wordings, harmless, negation };
