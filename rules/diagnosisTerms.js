// The bundled diagnosis list (ICD-10). Several terms share a code, so each has an id of its own.
import { matchKey } from './text.js';

// prettier-ignore
export const DIAGNOSIS_TERMS = [
  ['af', 'I48.9', 'Atrial fibrillation', '心房颤动', 'AF', 'AFib', '房颤'],
  ['af-paroxysmal', 'I48.0', 'Paroxysmal atrial fibrillation', '阵发性心房颤动', 'Paroxysmal AF', '阵发性房颤'],
  ['af-persistent', 'I48.1', 'Persistent atrial fibrillation', '持续性心房颤动', 'Persistent AF', '持续性房颤'],
  ['af-long-standing', 'I48.1', 'Long-standing persistent atrial fibrillation', '长程持续性心房颤动', 'Long-standing persistent AF', '长程持续性房颤'],
  ['af-chronic', 'I48.2', 'Chronic atrial fibrillation', '慢性心房颤动', 'Chronic AF', '慢性房颤'],
  ['af-permanent', 'I48.2', 'Permanent atrial fibrillation', '永久性心房颤动', 'Permanent AF', '永久性房颤'],
  ['flutter-typical', 'I48.3', 'Typical atrial flutter', '典型心房扑动', '典型房扑'],
  ['flutter-atypical', 'I48.4', 'Atypical atrial flutter', '非典型心房扑动', '非典型房扑'],
  ['heart-failure', 'I50.9', 'Heart failure', '心力衰竭', 'HF', '心衰'],
  ['hypertension', 'I10', 'Hypertension', '原发性高血压', 'HTN', '高血压', '高血压病'],
  ['coronary-disease', 'I25.1', 'Coronary artery disease', '冠状动脉粥样硬化性心脏病', 'CAD', '冠心病'],
  ['old-infarction', 'I25.2', 'Old myocardial infarction', '陈旧性心肌梗死', '陈旧性心梗'],
  ['mitral-stenosis', 'I05.0', 'Mitral stenosis', '二尖瓣狭窄'],
  ['mitral-regurgitation', 'I34.0', 'Mitral regurgitation', '二尖瓣关闭不全'],
  ['dilated-cardiomyopathy', 'I42.0', 'Dilated cardiomyopathy', '扩张型心肌病', 'DCM', '扩心病'],
  ['hypertrophic-cardiomyopathy', 'I42.2', 'Hypertrophic cardiomyopathy', '肥厚型心肌病', 'HCM'],
  ['sick-sinus', 'I49.5', 'Sick sinus syndrome', '病态窦房结综合征', 'SSS', '病窦'],
  ['intracardiac-thrombus', 'I51.3', 'Intracardiac thrombus', '心内血栓形成'],
  ['ischaemic-stroke', 'I63.9', 'Ischaemic stroke', '脑梗死', 'Ischemic stroke', '脑梗', '中风'],
  ['tia', 'G45.9', 'Transient ischaemic attack', '短暂性脑缺血发作', 'TIA', 'Transient ischemic attack'],
  ['intracerebral-haemorrhage', 'I61.9', 'Intracerebral haemorrhage', '脑内出血', 'Intracerebral hemorrhage', '脑出血'],
  ['gi-haemorrhage', 'K92.2', 'Gastrointestinal haemorrhage', '胃肠出血', 'Gastrointestinal hemorrhage', 'GI bleed', '消化道出血'],
  ['peripheral-vascular', 'I73.9', 'Peripheral vascular disease', '周围血管疾病', 'PVD'],
  ['type-2-diabetes', 'E11.9', 'Type 2 diabetes', '2型糖尿病', 'T2DM'],
  ['hyperthyroidism', 'E05.9', 'Hyperthyroidism', '甲状腺功能亢进症', '甲亢'],
  ['obesity', 'E66.9', 'Obesity', '肥胖症'],
  ['kidney-disease', 'N18.9', 'Chronic kidney disease', '慢性肾脏病', 'CKD'],
  ['sleep-apnoea', 'G47.3', 'Sleep apnoea', '睡眠呼吸暂停', 'Sleep apnea'],
  ['copd', 'J44.9', 'COPD', '慢性阻塞性肺病', '慢阻肺'],
  ['cardiac-device', 'Z95.0', 'Pacemaker or other cardiac device', '具有电子心脏装置', 'Pacemaker', '起搏器'],
  ['prosthetic-valve', 'Z95.2', 'Prosthetic valve', '具有假体心脏瓣膜', '人工瓣膜'],
  ['anticoagulant-use', 'Z92.1', 'Long-term anticoagulant use', '长期使用抗凝血药个人史', '长期抗凝'],
  ['after-ablation', 'Z98.8', 'After cardiac ablation', '心脏消融术后', '消融术后'],
].map(([conceptId, code, en, zh, ...shortNames]) => ({
  conceptId, code, en, zh, keys: [en, zh, ...shortNames].map(matchKey),
}));

export const termById = conceptId => DIAGNOSIS_TERMS.find(term => term.conceptId === conceptId);

export const termNamed = label => DIAGNOSIS_TERMS.find(term => term.keys.includes(matchKey(label)));

// Such as "AF, any type" or "高血压（2级）". `matchKey` has folded the full-width marks.
const addsDetailTo = (term, label) => term.keys.includes(matchKey(label).split(/[,(]/)[0]);

/**
 * The term, if any, that a diagnosis is under a new label. A term's own name settles it. Other
 * words may mean another condition, so they keep the old term only if the writer says that they do
 * not (`keepsCode`) or, if nothing is said, only add a detail to its name.
 */
export function termAfterRenaming({ conceptId, label: oldLabel }, label, keepsCode) {
  const oldTerm = termById(conceptId);
  const isKept =
    oldTerm &&
    (matchKey(label) === matchKey(oldLabel) || (keepsCode ?? addsDetailTo(oldTerm, label)));
  return termNamed(label) ?? (isKept ? oldTerm : undefined);
}

export const isFibrillation = conceptId => /^af(-|$)/.test(conceptId);

/** Terms by any part of a name or the start of a code, an exact name first. */
export function searchTerms(query) {
  const key = matchKey(query);
  const matches = DIAGNOSIS_TERMS.filter(
    term => term.keys.some(name => name.includes(key)) || matchKey(term.code).startsWith(key),
  );
  return [...new Set([termNamed(query), ...matches])].filter(Boolean);
}

/** A bundled term reads in the user's language; a label that the studio chose stays as typed. */
export function diagnosisName({ label, conceptId }, language) {
  const term = termById(conceptId);
  return term && [term.en, term.zh].includes(label) ? term[language] : label;
}
