// When a question is shown, and which of its answers need attention.
import i18next from 'i18next';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CONCERN_LEVELS } from 'rules/concerns.js';
import { answerText } from 'rules/followUps/note.js';
import { choicesOf } from 'rules/followUps/questions.js';
import { byKeys, wordingOf } from '../../../hooks/followUps/editableQuestions';
import { optionsFrom } from '../../../i18n/format';
import { Banner, Button, Chip, ChipGroup, ChoiceChips, Sheet } from '../../common';
import { ChoiceField, FieldFrame } from '../../forms';
import { isGiven } from '../AttentionRules';
import { NumberPair } from './NumberFields';

const labelOf = (question, key) =>
  answerText({ answer: wordingOf(question, key) }, i18next.language);

const answerOptions = question =>
  choicesOf(byKeys(question))
    .map(value => ({ value, label: labelOf(question, value) }))
    .filter(({ label }) => label.trim());

/** `earlier` are the questions before this one. */
export function describeCondition({ questionId, equals }, earlier) {
  const place = earlier.findIndex(({ id }) => id === questionId);
  return i18next.t('followUps.editor.condition', {
    number: place + 1,
    answer: labelOf(earlier[place], equals),
  });
}

export function ConditionField({ form, at, earlier }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'followUps.editor' });
  const { field, fieldState } = useController({ control: form.control, name: at('showIf') });
  const [isPicking, setIsPicking] = useState(false);
  const condition = field.value;
  if (!condition && earlier.every(question => answerOptions(question).length === 0)) return null;

  function pick(showIf) {
    field.onChange(showIf);
    setIsPicking(false);
  }

  return (
    <FieldFrame label={t('shown')} error={fieldState.error}>
      <ChipGroup>
        <Chip
          icon="source-branch"
          label={condition ? describeCondition(condition, earlier) : t('always')}
          onPress={() => setIsPicking(true)}
        />
      </ChipGroup>
      {isPicking && (
        <Sheet
          title={t('pickCondition')}
          onClose={() => setIsPicking(false)}
          footer={<Button mode="outlined" label={t('showAlways')} onPress={() => pick(null)} />}
        >
          {earlier.map((question, place) => {
            const { id: questionId, text } = question;
            const options = answerOptions(question);
            const label = `${place + 1}. ${text}`;
            return (
              options.length > 0 && (
                <FieldFrame key={questionId} label={label}>
                  <ChoiceChips
                    label={label}
                    options={options}
                    value={condition?.questionId === questionId ? condition.equals : null}
                    onChange={equals => pick({ questionId, equals })}
                  />
                </FieldFrame>
              )
            );
          })}
        </Sheet>
      )}
    </FieldFrame>
  );
}

function LevelField({ form, at, attention: { answers, below, above, level } }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'followUps.editor' });
  if (answers.length === 0 && !isGiven(below) && !isGiven(above)) return null;
  return (
    <ChoiceField
      form={form}
      name={at('attention.level')}
      label={t('level')}
      hint={level && t(`levelHints.${level}`)}
      options={optionsFrom(CONCERN_LEVELS, 'followUps.rule.levels')}
    />
  );
}

export function AttentionFields({ form, at, question }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'followUps.editor' });
  const options = answerOptions(question);
  const level = <LevelField form={form} at={at} attention={question.attention} />;
  if (question.type === 'text') {
    return <Banner tone="primary" icon="text-search" text={t('textHint')} />;
  }
  if (question.type === 'number') {
    const pair = (...names) => ({ form, at, fields: names.map(name => `attention.${name}`) });
    return (
      <>
        <NumberPair {...pair('below', 'above')} hint={t('attentionHint')} />
        {level}
        <NumberPair {...pair('urgentBelow', 'urgentFrom')} hint={t('urgentBoundsHint')} />
      </>
    );
  }
  return (
    options.length > 0 && (
      <>
        <ChoiceField
          form={form}
          name={at('attention.answers')}
          picks="many"
          label={t('attention')}
          hint={t('attentionHint')}
          options={options.map(option => ({ ...option, icon: 'flag-outline' }))}
        />
        {level}
      </>
    )
  );
}
