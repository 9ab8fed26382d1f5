// Sentences written for these tests, as patients and their families put things.
const lines = ([text]) => text.split(/\n| · /).flatMap(line => line.trim() || []);

export const ALARMING = {
  chestPain: lines`
    我胸口很痛，出冷汗 · 胸口有点疼 · 心脏这块儿一阵一阵地刺痛 · 左胸隐隐作痛 · 心口窝疼得厉害
    胸口像压了块大石头 · 前胸后背都疼 · 心绞痛又犯了 · 昨晚心里一揪一揪地疼 · 胸口闷，还有点痛
    胸 痛 · 心臟這裡很痛 · 胸口壓著難受 · 凶口疼 · 感觉胸口发紧 · 我爸好像心梗了 · 胸痛苦不堪言
    胸口白天不疼晚上疼 · 胸口好痛😭 · 心脏疼 · 今天心很痛，喘气都不敢用力
    My chest hurts · I have a crushing pain in my chest · There's pressure across my chest
    chest feels really tight · It’s like an elephant sitting on my chest · CHEST-PAIN since lunch
    ｃｈｅｓｔ ｐａｉｎ · chest pian again · my chest and left arm ache · my heart hurts
    I think I'm having a heart attack · sharp pains around my heart · 我有chest pain · chest pain😭`,
  fainting: lines`
    暈倒 · 早上在厕所昏过去了 · 我妈突然不省人事 · 老伴怎么叫都叫不醒 · 眼前一黑就什么都不知道了
    昨天昏厥了一次 · 他意识有点模糊 · 差点晕倒 · 走着走着突然就倒下了 · 失去意識大概一分鐘
    I passed out · Dad collapsed in the kitchen · I blacked out for a few seconds · i feinted
    She is unconcious · He won’t wake up · nearly fainted😵 · I lost consciousness
    I woke up on the floor · I thought I was going to faint`,
  stroke: lines`
    突然右手抬不起来，嘴歪了 · 左边身子没力气 · 半边脸发麻 · 说话不清楚 · 嘴角有点往一边歪
    我爸突然说不出话 · 右腿不听使唤 · 口齒不清 · 是不是中风了 · 左手突然拿不住筷子 · 講話大舌頭
    my left arm is weak · Her face is drooping on one side · his speech is slurred
    I can’t lift my right arm · numbness down one side · he's slurring his words · I cant speak properly
    I think she's having a stroke · trouble speaking since breakfast · my arm went numb`,
  bleeding: lines`
    大便发黑 · 这两天拉的都是黑色的 · 大便像柏油一样 · 早上吐了一口血 · 痰里带血丝 · 咳血
    鼻血止不住 · 流鼻血半小时了，怎么都止不住 · 牙龈不停地出血 · 伤口血流不止 · 解了黑色的大便 · 排了两回黑色稀便 · 嘔血
    My stools are black · black, tarry poo this morning · I coughed up some blood · vomitting blood
    the nosebleed won’t stop · cut my finger and it wont stop bleeding · there is blood in my vomit
    My nose is bleeding, it just will not stop · I can't stop the bleeding · he is bleeding heavily`,
  breathing: lines`
    喘不上气 · 呼吸有点困难 · 晚上不能平躺 · 半夜憋醒了 · 气都上不来 · 只能坐着睡 · 喘不過氣來
    一躺下就喘 · 感觉快要窒息了 · 无发热、无法平卧
    I can't breathe · I can’t breath · cant catch my breath · I can not breathe · I'm gasping for air
    having difficulty breathing · I am not able to lie flat · very short of breath tonight
    breathless even at rest · I have to sleep sitting up · he's not breathing`,
  headInjury: lines`
    摔了一跤，磕到头了 · 头撞到门框上了 · 后脑勺着地 · 摔倒了，额头起了个大包 · 撞到頭
    I fell and hit my head · Mum banged her head on the sink · he fell on his head
    slipped in the shower and hurt my head · I bumped the back of my head`,
  overdose: lines`
    华法林吃多了 · 今天多吃了一片 · 不小心吃了双倍的量 · 早上的药吃了两次 · 忘了吃过，又吃了一遍
    藥吃重了 · 利伐沙班重复吃了 · 不小心吃了两片 · 吃了一整瓶安眠药
    I took a double dose · I took my warfarin twice · took too many tablets · I overdosed
    accidentally took two pills · I took an extra Eliquis · I doubled my dose · took 2 instead of 1`,
};

export const EVERYDAY = lines`
  今天有点心慌，头晕，没力气 · 胸闷 · 胸口有点闷，气短 · 胸闷，头痛 · 心悸乏力 · 早上流了点鼻血
  头晕死了 · 有点恶心，胃疼 · 担心会疼 · 看着孩子这么累很心疼 · 做心脏彩超疼吗 · 这个药一天吃两次吗
  晚饭吃多了，药还没吃 · 血压一直下不来 · 咳嗽，血压有点高 · 怎么预防中风 · 左右手都量了血压 · 四肢无力
  大便正常 · 头晕差点摔倒 · 膝盖疼 · 鼻子不通气 · 心脏还好，就是腰疼 · 谢谢医生 · 手指头碰了一下
  Palpitations again, and I feel dizzy and tired · I had a small nosebleed, it stopped quickly
  A bit short of breath on the stairs · I feel faint when I stand up quickly · My knee hurts
  I take my tablets twice a day · I took my pills twice a day as told · What is my stroke risk?
  I can't talk right now · The Manchest painter came · My chest is fine but my back hurts
  I have a cough and my blood pressure is 130/80 · My heart rate is 80 and my feet ache
  Should I stop the blood thinner? I can't stop worrying · I missed a dose · I left my hand cream there
  Do not stop the blood thinner, they said · I cut down on salt and my head feels clearer`;

export const DENIED = lines`
  没有胸痛 · 无胸痛、黑便 · 沒有胸痛或暈倒 · 胸口不疼 · 胸口一点也不痛 · 无发热、头晕、胸痛及黑便
  没有明显的胸口疼痛 · 最近没再晕倒过 · 未出现呼吸困难 · 否认胸痛、晕厥 · 无胸闷胸痛 · 大便不黑
  没有左胸痛 · 胸痛：无 · 有点心慌，没有胸痛，也没有晕倒 · 胸口闷但是不痛 · 没有摔到头 · 痰里不带血
  no chest pain · No chest pain or fainting · no fever, chest pain or black stools · I haven’t fainted
  I don't have any chest pain · My chest doesn't hurt · no pain in my chest · I did not pass out
  palpitations without chest pain · No chest pain or pressure · I fell but didn't hit my head
  Chest pain: no · no more chest pain · No trouble breathing · my stools are not black
  neither chest pain nor slurred speech · I'm not coughing up blood · No dizziness, no chest pain
  No shortness of breath at rest · no black or bloody stools · Fainting: none
  有点胸闷，没有胸口疼`;

export const NOT_REALLY_DENIED = lines`
  有没有可能是胸痛 · 有没有胸痛的药 · 不停地胸痛 · 没有，胸痛又来了 · 胸痛没有缓解 · 没有力气、胸痛
  没有发烧，胸痛 · 没有发烧胸口很痛 · 没有头晕、胸痛很厉害 · 从来没有胸痛得这么厉害 · 胸口从没这么疼过
  以前没有胸痛，今天有了 · 不是没有胸痛 · 没有一天不胸痛 · 不咳嗽、胸痛 · 昨天没有胸痛，今天胸痛
  吃药没用胸痛 · 胸口疼得不行 · 没有胸痛，但是晕倒了 · 是不是胸痛 · 胸痛：没有好转 · 没有 胸痛
  no, chest pain is back · never had chest pain like this · No - chest pain again
  No fever, chest pain since this morning · no fever and chest pain is worse · No. Chest pain.
  I can't walk without chest pain · not sure if it's chest pain · no relief from the chest pain
  No fever, chest pain when I walk or climb · my chest has never hurt this much
  no chest pain but I fainted · no chest pain until today · Chest pain: no better
  The chest pain is not going away · not a day without chest pain · No my chest hurts · no cant breathe
  I haven't had chest pain in years and now it's back · No chest pain at rest, only on the stairs
  没有头晕，不过晕倒了一次 · 时有时无胸痛 · 不是胸痛就是头晕 · 好久没有胸痛，今天又犯了
  怎样才能不再晕倒 · 胸口不是胸闷是疼`;
