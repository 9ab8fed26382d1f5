// Forms to start from. No clinician has reviewed them: a clinic must approve them before use.
// Each is written once, with `say(english, chinese)` picking the language.

const SPEAKERS = { en: english => english, zh: (_english, chinese) => chinese };

const yesNo = (id, text) => ({ id, text, type: 'yesno', required: true });
const watched = (id, text, answer = true) => ({
  ...yesNo(id, text),
  attention: { answers: [answer] },
});
const warning = (id, text) => ({
  ...yesNo(id, text),
  attention: { answers: [true], level: 'urgent' },
});
const choice = (id, text, options) => ({ id, text, type: 'single', options, required: true });
const ifYes = questionId => ({ showIf: { questionId, equals: true } });

// No min or max: a real value that is refused would never reach the clinic.
const vital = (id, text) => ({ id, text, type: 'number', vital: id, decimals: 0 });

const bloodPressure = say => [
  vital('systolic', say('Systolic pressure (upper number)', '收缩压（高压）')),
  vital('diastolic', say('Diastolic pressure (lower number)', '舒张压（低压）')),
  { ...vital('pulse', say('Pulse at rest', '静息脉搏')), attention: { below: 50, above: 110 } },
];
const oxygen = say => [vital('spo2', say('Blood oxygen', '血氧饱和度'))];

const palpitations = say =>
  yesNo('palpitations', say('Has your heart raced or fluttered?', '最近有心慌或心跳乱吗？'));

const strokeSigns = say =>
  warning(
    'stroke',
    say(
      'Any sudden weakness on one side, drooping face or slurred speech?',
      '有没有突然一侧手脚无力、口角歪斜或说话不清？',
    ),
  );

const bleeding = say => yesNo('bleeding', say('Have you had any bleeding?', '最近有出血吗？'));

const bleedingSites = say => ({
  id: 'sites',
  text: say('Where was the bleeding?', '哪里出血？'),
  type: 'multi',
  options: say(
    ['Gums', 'Nose', 'Skin bruises', 'Urine', 'Somewhere else'],
    ['牙龈', '鼻子', '皮肤瘀斑', '小便带血', '其他部位'],
  ),
  required: true,
  ...ifYes('bleeding'),
});

function dailyLife(say) {
  const steps = say(
    [
      'No symptoms',
      'Barely noticed',
      'Bothered, but doing everything',
      'Doing less',
      'Had to stop',
    ],
    ['没有不适', '几乎没感觉', '有些难受，但活动照常', '活动减少了', '无法日常活动'],
  );
  const text = say('How far do symptoms limit your daily life?', '不适对日常生活影响多大？');
  return { ...choice('dailyLife', text, steps), attention: { answers: steps.slice(-1) } };
}

function latestEcg(say) {
  const results = say(
    ['Normal (sinus) rhythm', 'Not done yet', 'AF or flutter', 'Not sure'],
    ['窦性心律', '还没有做', '房颤或房扑', '不清楚'],
  );
  const text = say(
    'What did your latest ECG or Holter show?',
    '最近一次心电图或动态心电图的结果是？',
  );
  return { ...choice('ecg', text, results), attention: { answers: [results[2]] } };
}

const FORMS = {
  routine: say => ({
    title: say('Routine AF check', '房颤常规随访'),
    questions: [
      palpitations(say),
      yesNo('breathless', say('Have you been short of breath?', '最近有气短吗？')),
      dailyLife(say),
      warning('fainting', say('Have you fainted or blacked out?', '有没有晕倒或眼前发黑？')),
      warning('chestPain', say('Have you had chest pain?', '最近有胸痛吗？')),
      strokeSigns(say),
      yesNo('hospital', say('Any emergency visit or hospital stay?', '最近看过急诊或住过院吗？')),
      {
        id: 'hospitalReason',
        text: say('What was it for?', '是因为什么？'),
        type: 'text',
        ...ifYes('hospital'),
      },
      ...bloodPressure(say),
      ...oxygen(say),
    ],
  }),
  anticoagulant: say => ({
    title: say('Anticoagulant check', '抗凝用药随访'),
    questions: [
      choice(
        'drug',
        say('Which blood thinner were you prescribed?', '医生给您开的是哪种抗凝药？'),
        say(
          ['Warfarin', 'Rivaroxaban', 'Dabigatran', 'Apixaban', 'Edoxaban', 'Other or not sure'],
          ['华法林', '利伐沙班', '达比加群', '阿哌沙班', '艾多沙班', '其他或不清楚'],
        ),
      ),
      watched('stopped', say('Have you stopped taking it?', '您停药了吗？')),
      {
        id: 'missed',
        text: say('Doses missed in the last two weeks', '近两周漏服了几次？'),
        type: 'number',
        min: 0,
        decimals: 0,
        showIf: { questionId: 'stopped', equals: false },
      },
      bleeding(say),
      bleedingSites(say),
      {
        ...warning('neededCare', say('Did you need a doctor for it?', '因为出血去就医了吗？')),
        ...ifYes('bleeding'),
      },
      warning(
        'blackStools',
        say('Have your stools been black or tarry?', '有黑便或柏油样大便吗？'),
      ),
      strokeSigns(say),
      yesNo('newMedicines', say('Have you started any new medicine?', '最近加用了新的药物吗？')),
      {
        id: 'whichMedicines',
        text: say('Which ones, including herbal remedies?', '是哪些药（包括中药）？'),
        type: 'text',
        ...ifYes('newMedicines'),
      },
    ],
  }),
  inr: say => ({
    title: say('Warfarin INR', '华法林 INR 随访'),
    questions: [
      {
        id: 'inr',
        text: say('Latest INR', '最近一次 INR'),
        type: 'number',
        decimals: 2,
        required: true,
        attention: { below: 2, above: 3, urgentFrom: 4 },
      },
      {
        id: 'dose',
        text: say('Warfarin taken each day', '每天服用华法林的剂量'),
        type: 'number',
        unit: 'mg',
        decimals: 3,
      },
      { ...bleeding(say), attention: { answers: [true] } },
      bleedingSites(say),
    ],
  }),
  ablation: say => ({
    title: say('After ablation', '消融术后随访'),
    questions: [
      palpitations(say),
      latestEcg(say),
      watched(
        'anticoagulant',
        say('Are you still taking a blood thinner?', '还在服用抗凝药吗？'),
        false,
      ),
      watched('swelling', say('Is your groin swollen?', '大腿根穿刺处有肿胀吗？')),
      warning('fever', say('Have you had a fever?', '最近有发热吗？')),
      warning('swallowing', say('Does it hurt to swallow?', '吞咽时疼痛吗？')),
      strokeSigns(say),
      watched('breathless', say('Is your breathing getting worse?', '气短在加重吗？')),
    ],
  }),
  home: say => ({
    title: say('Home BP and oxygen', '家庭血压与血氧'),
    questions: [
      ...bloodPressure(say).map(question => ({ ...question, required: true })),
      ...oxygen(say),
    ],
  }),
};

export const STARTER_NAMES = Object.keys(FORMS);

export const starterForm = (name, language) => FORMS[name](SPEAKERS[language]);

const READY_MADE = { bloodPressure, oxygen };

export const READY_MADE_NAMES = Object.keys(READY_MADE);

export const readyMadeQuestions = (name, language) => READY_MADE[name](SPEAKERS[language]);

export const STARTER_PLAN_FORM = 'ablation';

export function starterPlan(templateId, language) {
  const say = SPEAKERS[language];
  return {
    title: say('First year after ablation', '消融术后一年随访计划'),
    startLabel: say('Ablation date', '消融手术日期'),
    steps: [1, 3, 6, 12].map(offset => ({ templateId, offset, unit: 'month' })),
  };
}
