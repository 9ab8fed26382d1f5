// The English alarm vocabulary. Gaps are counted in words. A * stands for any ending.
import { combine, inClause, inSentence, wording } from './wording.js';

const list = ([words]) => words.split(/[,\n]/).flatMap(word => word.trim() || []);
const phrases = (...lists) => combine(...lists.flatMap(words => [[' '], words]).slice(1));

// Words that several kinds use

const CANNOT = list`
  can't, cannot, can not, couldn't, could not, unable to, not able to, wasn't able to, isn't able to
  can hardly, can barely, could hardly, could barely, can no longer, struggling to, struggle to
  struggles to, hard to, difficult to, impossible to`;
const TROUBLE = list`trouble, difficulty, difficulties, dificulty, problem, problems, hard time`;
const SUSPECTED = list`having, think, thinks, might be, may be, could be, is this, is it, just had`;
const OTHER_BODY_PARTS = list`
  head, tooth, teeth, throat, neck, shoulder*, back, arm, arms, hand, hands, wrist*, stomach, belly
  tummy, groin, hip, hips, leg, legs, knee*, ankle*, foot, feet, joint*, muscle*, wound`;
const BUT = list`but, just, only, though, although`;

// Chest pain or pressure

const CHEST_PAIN = list`chest pain*, chestpain*, angina, anjina, angena`;
const CHEST = list`chest, chests, chets, chst, cheast, chesst, breastbone, breast bone, sternum`;
const HEART = list`heart, haert, hart`;
const PAIN = list`
  pain, pains, painful, pian, pians, paine, pane, panes, payn, hurt, hurts, hurting, hurst, ache
  aches, aching, achy, ached, sore, agony, stabbing, burning, burns, killing me, twinge*, cramp*`;
const PRESSURE = list`
  pressure, presure, preasure, tight, tightness, tightening, tighter, heavy, heaviness, crush*
  squeez*, discomfort, vice, vise`;
const WEIGHT = list`weight, elephant, band, sitting, pressing`;
const AT = list`in, on, across, around, round, over, near, under, behind`;
const HEART_ATTACK = list`heart attack, heartattack, heart atack`;

// Fainting or being unconscious

const FAINTING = [
  ...list`fainted*, fainting, faints, feinted, feinting, fanted, faintd, fainded, a faint`,
  ...list`syncop*, presyncop*, collapse, collapsed, collapsing, colapsed, keeled over`,
  ...list`unconscious*, unconcious*, unconsious*, unconscous, unresponsive, not responsive`,
  ...list`blackout, blackouts, knocked out, out cold, everything went black, cardiac arrest`,
  ...list`blanked out, i faint, is not responding, isn't responding, and not responding`,
  ...phrases(list`pass, passed, passes, passing, past, pased, black, blacked, blacks, blacking`, [
    'out',
  ]),
  ...phrases(list`lost, lose, loses, losing, loss of`, list`conscious*, concious*, consious*`),
  ...phrases(list`to, will, might, nearly, almost, gonna, would, did`, list`faint`),
  ...phrases(list`won't, will not, isn't, not, doesn't`, list`wake up, waking up, come round`),
  ...phrases(list`can't, cannot, couldn't`, list`wake him, wake her, wake my, be woken, rouse`),
  ...phrases(list`woke up, came to, came round`, list`on the floor, on the ground`),
];

// Stroke signs

const ONE_SIDE = list`left, right, one, half, half of`;
const LIMB = list`arm, leg, hand, side, sided, foot, face, body`;
const WEAK = list`
  weak, weaker, weakness, weekness, numb, numbness, limp, dead, useless, floppy, paraly*, dragging
  won't move, won't work, not moving, not working, isn't working
  no strength, no feeling, lost strength
  lost feeling, lost the use, lost all feeling, can't move, cannot move, can't lift`;
const USE = list`move, lift, raise, feel, use`;
const OWN_LIMB = list`arm, leg, hand, side, face`;
const FACE = list`face, facial, mouth, smile, lip`;
const DROOPING = list`
  droop*, drop, dropped, dropping, drooped, crooked, lopsided, uneven, sagging, twisted`;
const SPEECH = list`speech, speach, words, speaking, talking`;
const SLURRED = list`
  garbled, jumbled, muddled, unclear, not making sense, won't come out, coming out wrong, funny`;
const SLURRING = list`slurred speech*, slur, slurs, slurred, slured, slurring, sluring, aphasia`;
const SPEAK = list`
  speak, speaking, talk, talking, get my words, get the words, get words, finding words`;
const WITH_SOMEONE = list`to, with, now, right now, on the phone, english, chinese, today`;
const STROKE = list`a stroke, another stroke, a mini stroke, a tia, a strok, a stoke`;
const STROKE_SIGNS = list`
  stroke symptoms, stroke signs, signs of a stroke, signs of stroke, paralysed, paralyzed`;
const SUDDENLY = list`sudden, suddenly`;
const BLIND = list`
  blind, can't see, cannot see, lost vision, lost my vision, lost my sight, loss of vision
  vision loss`;

// Bleeding

const BLACK_STOOL = list`black stool*, melena, melaena, rectal bleeding`;
const STOOL = list`
  stool, stools, stoll, stols, poo, poos, poop, poops, pooping, feces, faeces, motions
  bowel movement*, diarrh*`;
const BLACK = list`black, blackish, blak, tarry, tar, dark, bloody, maroon`;
const BLOOD = list`blood, bloody, blod, bood, coffee ground*`;
const BROUGHT_UP = list`
  vomit*, vommit*, cough*, coff*, caughing, spit, spitting, spat, puk*, threw up, throw up
  throwing up, thrown up, brought up, bringing up, phlegm, sputum`;
const BLOOD_BROUGHT_UP = list`haematemesis, hematemesis, haemoptysis, hemoptysis`;
const BLEEDING = list`bleed, bleeds, bleeding, bleding, bleeing, bled, nosebleed*, blood`;
const WILL_NOT_STOP = [
  ...phrases(
    list`won't, will not, wouldn't, would not, doesn't, does not, didn't, did not, hasn't, has not
      isn't, not, can't, cannot, couldn't, can not, unable to, never`,
    list`stop*, get it to stop, make it stop`,
  ),
  ...list`nonstop, non stop, uncontrol*`,
];
const HEAVILY = list`heavily, badly, a lot, profusely, everywhere, all night, all day, still going`;
const HEAVY_BLEEDING = [
  ...phrases(list`heavy, severe, still, keeps, kept, keep`, list`bleeding`),
  ...list`haemorrhaging, hemorrhaging, lot of blood, lots of blood, pouring blood, gushing blood`,
];

// Being unable to breathe or to lie flat

const BREATHE = [
  ...list`breathe, breath, breathing, breth, brethe, breeth, breate, brething`,
  ...list`catch my breath, get air, get any air, get enough air`,
];
const BREATHING = list`breathing, brething, breathe`;
const LABOURED = list`difficult*, hard, laboured, labored, a struggle, trouble, problem*`;
const CANNOT_BREATHE = [
  ...list`gasping, suffocat*, choking, not breathing, stopped breathing, isn't breathing`,
  ...list`orthopnea, orthopnoea`,
  ...phrases(list`fighting, struggling`, list`for breath, for air`),
  ...phrases(
    list`very, so, really, severe, severely, extremely, terribly, sudden, suddenly`,
    list`breathless*, short of breath, shortness of breath`,
  ),
];
const BREATHLESS = list`breathless*, short of breath, shortness of breath, out of breath`;
const AT_REST = list`at rest, resting, lying, laying, lie down, lie flat, sitting, in bed`;
const LIE_FLAT = phrases(list`lie, lay, lying, laying, sleep`, list`flat, down`);
const SLEEP_UPRIGHT = phrases(list`sleep, sleeping, slept`, list`sitting up, upright, in a chair`);

// A fall on the head, or a blow to it

const HEAD = list`head, forehead, skull, haed, hed`;
const STRUCK = list`
  hit, hits, hitting, bang*, bump*, knock*, struck, smack*, whack*, bash*, crack*, smash*, split
  cut, gash*, injur*, blow to, landed on, fell on, fallen on, fall on`;
const FELL = list`fell, fall, fallen, slipped, tripped`;
const HURT = list`hurt, hurts, bleeding, lump, swollen`;
const INJURY = list`injur*, trauma, wound, hit, struck, first`;
const CONCUSSION = list`concuss*`;

// A double dose or an overdose

const OVERDOSE = [
  ...list`overdos*, over dose*, overdoes, doubled up, double dosed, double dosing`,
  ...phrases(list`double, doubled, duble, triple, extra, wrong`, list`dose*, dosage, doze, does`),
  ...phrases(list`double, doubled, twice`, list`my, the, his, her`, list`dos*, usual, normal`),
];
const TOOK = list`took, taken, taking, swallowed, gave, given, had`;
const MEDICINE = list`
  dose*, pill*, tablet*, capsule*, medic*, meds, warfarin, coumadin, apixaban, eliquis, rivaroxaban
  xarelto, dabigatran, pradaxa, edoxaban, aspirin, digoxin, amiodarone, flecainide, sotalol
  metoprolol, bisoprolol, diltiazem, blood thinner*, thinner*, anticoagulant*, beta blocker*`;
const TOO_MUCH = list`too many, too much, to many, to much, extra, double, whole bottle, the wrong`;
const TWICE = list`twice, two times, 2 times`;
const TOOK_IT = phrases(list`took, taken`, list`it, them`);
const TOOK_TOO_MUCH = phrases(
  list`took, taken`,
  list`too many, too much, double, twice as, two doses, 2 doses, both doses`,
);
const BY_MISTAKE = list`
  by mistake, by accident, accidentally, accidently, mistakenly, instead of one, instead of 1`;
const MORE_THAN_ONE = list`two, three, four, 2, 3, 4, another, again, second, both`;

const wordings = {
  chestPain: [
    wording(CHEST_PAIN),
    wording(CHEST, inClause(6, OTHER_BODY_PARTS, BUT), PAIN),
    wording(CHEST, list`and`, inClause(2), OTHER_BODY_PARTS, inClause(2), PAIN),
    wording(CHEST, inClause(6, OTHER_BODY_PARTS, BUT), PRESSURE),
    wording(CHEST, list`it`, inClause(2), PAIN),
    wording(HEART, inClause(3, OTHER_BODY_PARTS, BUT), PAIN),
    wording(PAIN, inClause(6, BUT), CHEST),
    wording(PRESSURE, inClause(6, BUT), CHEST),
    wording(WEIGHT, inClause(2), AT, inClause(1), CHEST),
    wording(PAIN, inClause(3), AT, inClause(1), HEART),
    wording(PRESSURE, inClause(3), AT, inClause(1), HEART),
    wording(SUSPECTED, inClause(4), HEART_ATTACK),
  ],
  fainting: [wording(FAINTING)],
  stroke: [
    wording(SLURRING),
    wording(ONE_SIDE, inClause(2), LIMB, inClause(6, BUT), WEAK),
    wording(WEAK, inClause(4, BUT), ONE_SIDE, inClause(2), LIMB),
    wording(CANNOT, inClause(1), USE, inClause(3), OWN_LIMB),
    wording(
      list`don't feel, no feeling in, no strength in, lost the use of`,
      inClause(2),
      OWN_LIMB,
    ),
    wording(OWN_LIMB, list`went, has gone, s gone, suddenly`, inClause(2), WEAK),
    wording(OWN_LIMB, list`weakness`),
    wording(FACE, inClause(4), DROOPING),
    wording(list`droop*, crooked, lopsided`, inClause(5), FACE),
    wording(SPEECH, inClause(4), SLURRED),
    wording(SLURRED, SPEECH),
    wording(CANNOT, inClause(1), SPEAK),
    wording(TROUBLE, inClause(1), SPEAK),
    wording(SUSPECTED, inClause(3), STROKE),
    wording(STROKE_SIGNS),
    wording(SUDDENLY, inClause(2), BLIND),
  ],
  bleeding: [
    wording(BLACK_STOOL),
    wording(BLACK, inSentence(2), STOOL),
    wording(STOOL, inClause(6, BUT), BLACK),
    wording(BLOOD_BROUGHT_UP),
    wording(BROUGHT_UP, inClause(5, BUT), BLOOD),
    wording(BLOOD, inClause(3, BUT), BROUGHT_UP),
    wording(BLOOD, inClause(3, BUT), STOOL),
    wording(BLEEDING, inSentence(9), WILL_NOT_STOP),
    wording(WILL_NOT_STOP, inClause(3), BLEEDING),
    wording(HEAVY_BLEEDING),
    wording(BLEEDING, inClause(1), HEAVILY),
    wording(
      BLEEDING,
      inClause(3),
      list`for`,
      inClause(3),
      list`hour, hours, 20 min*, 30 min*, 40 min*, 45 min*`,
    ),
  ],
  breathing: [
    wording(CANNOT, inClause(3, BUT), BREATHE),
    wording(TROUBLE, inClause(2, BUT), BREATHE),
    wording(BREATHING, inClause(3, BUT), LABOURED),
    wording(CANNOT_BREATHE),
    wording(BREATHLESS, inClause(3, BUT), AT_REST),
    wording(CANNOT, inClause(1), LIE_FLAT),
    wording(TROUBLE, LIE_FLAT),
    wording(SLEEP_UPRIGHT),
  ],
  headInjury: [
    wording(STRUCK, inClause(5, BUT, list`and`), HEAD),
    wording(HEAD, inClause(1), INJURY),
    wording(FELL, inSentence(6), HURT, inClause(2), HEAD),
    wording(FELL, inSentence(6), HEAD, inClause(2), HURT),
    wording(CONCUSSION),
  ],
  overdose: [
    wording(OVERDOSE),
    wording(TOOK_TOO_MUCH),
    wording(TOOK, inClause(2), TOO_MUCH, inClause(3, list`with, and`), MEDICINE),
    wording(list`took, taken, gave, given`, inClause(4), MEDICINE, inClause(2), TWICE),
    wording(TOOK_IT, TWICE),
    wording(TOOK, inClause(3), MORE_THAN_ONE, inClause(5), BY_MISTAKE),
    wording(BY_MISTAKE, inClause(1), TOOK, inClause(3), MORE_THAN_ONE),
  ],
};

// Longer phrases that only look like one of the above.
const harmless = [
  ...phrases(list`blood`, list`pressure, presure, test*, thinner*, sugar, work, result*, oxygen`),
  ...phrases(list`twice, two times`, list`a day, daily, per day, a week, every day, each day`),
  ...phrases(list`speak, speaking, talk, talking`, WITH_SOMEONE),
  ...list`heart rate, heart burn, chest x ray, chest xray, chest strap, chest infection`,
  ...list`breathing exercise*, sore throat, pain killer*`,
  ...list`right now, all right, right away, black tea, black coffee, a faint line`,
];

const negation = {
  ofList: list`
    no, not, never, without, neither, denies, denied, free of, don't, doesn't, didn't, haven't
    hasn't, hadn't, isn't, aren't, wasn't, weren't`,
  ofWord: [],
  fillers: list`
    a, an, any, more, further, new, other, longer, really, actually, ever, been, have
    has, had, having, get, got, getting, feel, felt, feeling, noticed, seen, experienced
    experiencing, take, taken, look, sign of, signs of, episode of, episodes of, history of`,
  joiners: list`or, nor`,
  closers: list`or, nor`,
  symptoms: [
    ...list`
      fever, cough, dizziness, dizzy, palpitations, nausea, vomiting, headache*, swelling, sweating
      tiredness, fatigue, bruising, weakness, numbness, symptoms, side effects, falls, speech
      sore throat, trouble breathing, difficulty breathing`,
    ...[CHEST_PAIN, CHEST, PAIN, PRESSURE, FAINTING, SLURRING].flat(),
    ...[BLACK_STOOL, BLACK, BLEEDING, BREATHLESS].flat(),
  ],
  assertions: list`
    like this, like that, like it, this bad, that bad, so bad, as bad, this much, so much, this long
    this strong, this severe, quite like, before, until, till, unless, except, at first, than, often
    is back, came back, is worse, is getting, is still, has started, started, can't, cannot, took`,
  returns: list`
    it's back, it is back, came back, come back, now i do, now i have it, now it does, today i do
    only when, only on, only if, except when`,
  lookAlikes: [
    wording([...CANNOT, ...list`not, never, hardly, barely, rarely`], inClause(6), list`without`),
    wording(list`if not, why not, or not`),
  ],
};

export const ENGLISH = { wordings, harmless, negation };
