// The kinds of alarm wording that are built in. A studio can turn each one off.
export const ALARM_KIND_NAMES = {
  chestPain: {
    en: 'Chest pain or pressure',
    zh: '胸痛或压迫感',
    examples: {
      en: 'my chest hurts, pressure in my chest, angina',
      zh: '胸口有点疼、心脏刺痛、胸口像压着石头',
    },
  },
  fainting: {
    en: 'Fainting or unconsciousness',
    zh: '晕厥或意识丧失',
    examples: { en: 'passed out, collapsed, won’t wake up', zh: '晕倒、昏过去了、叫不醒' },
  },
  stroke: {
    en: 'Stroke signs',
    zh: '卒中征象',
    examples: {
      en: 'left arm is weak, face drooping, slurred speech',
      zh: '右手抬不起来、嘴歪了、说话不清楚',
    },
  },
  bleeding: {
    en: 'Serious bleeding',
    zh: '严重出血',
    examples: {
      en: 'black stools, coughing up blood, bleeding won’t stop',
      zh: '大便发黑、吐血、鼻血止不住',
    },
  },
  breathing: {
    en: 'Unable to breathe or lie flat',
    zh: '呼吸困难或不能平卧',
    examples: {
      en: 'can’t breathe, gasping for air, can’t lie flat',
      zh: '喘不上气、呼吸困难、不能平躺',
    },
  },
  headInjury: {
    en: 'Head injury',
    zh: '头部外伤',
    examples: { en: 'hit my head, fell on her head', zh: '摔到头了、后脑勺着地、头撞了一下' },
  },
  overdose: {
    en: 'Double dose or overdose',
    zh: '重复或过量服药',
    examples: {
      en: 'a double dose, took too many tablets, took it twice',
      zh: '药吃多了、多吃了一片、吃了双倍的量',
    },
  },
};

export const ALARM_KINDS = Object.keys(ALARM_KIND_NAMES);
