// One question of the editor: a summary that opens into its fields.
import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { hasOptions, QUESTION_TYPES } from 'rules/followUps/questions.js';
import { proposeVital } from 'rules/followUps/vitalAnswers.js';
import { QUESTION_LIMIT } from 'rules/schemas/templates.js';
import { attentionOf, withType } from '../../../hooks/followUps/editableQuestions';
import { joinDetails, optionsFrom } from '../../../i18n/format';
import { Card, ChoiceChips, IconButton, Pill, Row, Text } from '../../common';
import { FieldFrame, SwitchField, TextField } from '../../forms';
import { RulePills } from '../AttentionRules';
import { NumberFields } from './NumberFields';
import { OptionFields } from './OptionFields';
import { AttentionFields, ConditionField, describeCondition } from './RuleFields';

function Summary({ question, index, earlier, onOpen }) {
  const { t } = useTranslation();
  const { text, type, required, vital, showIf } = question;
  const pills = [
    showIf && { icon: 'source-branch', label: describeCondition(showIf, earlier) },
    vital && { icon: 'heart-pulse', tone: 'primary', label: t(`readings.vitals.${vital}`) },
  ].filter(Boolean);
  return (
    <Card gap="xs" onPress={onOpen}>
      <Text variant="strong">{`${index + 1}. ${text || t('followUps.editor.untitled')}`}</Text>
      <Row wraps gap="xs">
        <Text variant="detail" color="muted">
          {joinDetails(
            t(`followUps.editor.types.${type}`),
            required && t('followUps.editor.required'),
          )}
        </Text>
        {pills.map(pill => (
          <Pill key={pill.icon} {...pill} />
        ))}
        <RulePills attention={attentionOf(question)} />
      </Row>
    </Card>
  );
}

function QuestionToolbar({ list, index }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'followUps.editor' });
  const count = list.fields.length;
  return (
    <Row style={styles.tools}>
      <IconButton
        label={t('moveUp')}
        icon="arrow-up"
        disabled={index === 0}
        onPress={() => list.move(index, -1)}
      />
      <IconButton
        label={t('moveDown')}
        icon="arrow-down"
        disabled={index === count - 1}
        onPress={() => list.move(index, 1)}
      />
      <IconButton
        label={t('duplicate')}
        icon="content-copy"
        disabled={count >= QUESTION_LIMIT}
        onPress={() => list.duplicate(index)}
      />
      <IconButton
        label={t('remove')}
        icon="trash-can-outline"
        color="danger"
        disabled={count === 1}
        onPress={() => list.remove(index)}
      />
    </Row>
  );
}

function Fields({ form, list, question, index, earlier, onClose }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'followUps.editor' });
  const at = field => `questions.${index}.${field}`;
  const { type, vital, optionKeys } = question;
  const title = t('question', { number: index + 1 });

  // Until the user picks a vital, one that no other question has is guessed from the wording.
  function vitalFor({ id, text, type: newType, isVitalChosen, vital: chosen }) {
    if (isVitalChosen) return chosen;
    const proposed = newType === 'number' ? proposeVital(text) : null;
    const isTaken = form
      .getValues('questions')
      .some(other => other.id !== id && other.vital === proposed);
    return isTaken ? null : proposed;
  }

  const changeType = picked =>
    list.update(index, current => {
      const changed = withType(current, picked);
      return { ...changed, vital: vitalFor(changed) };
    });

  return (
    <Card
      role="group"
      aria-label={title}
      title={title}
      action={<IconButton label={t('collapse')} icon="chevron-up" onPress={onClose} />}
      gap="smd"
    >
      <TextField
        form={form}
        name={at('text')}
        label={t('wording')}
        onTyped={() => form.setValue(at('vital'), vitalFor(form.getValues(`questions.${index}`)))}
      />
      <FieldFrame label={t('type')}>
        <ChoiceChips
          label={t('type')}
          options={optionsFrom(QUESTION_TYPES, 'followUps.editor.types')}
          value={type}
          onChange={changeType}
        />
      </FieldFrame>
      {hasOptions(type) && (
        <OptionFields
          form={form}
          at={at}
          optionKeys={optionKeys}
          onEdit={change => list.update(index, change)}
        />
      )}
      {type === 'number' && (
        <NumberFields
          form={form}
          at={at}
          vital={vital}
          onVitalPicked={() => form.setValue(at('isVitalChosen'), true)}
        />
      )}
      <AttentionFields form={form} at={at} question={question} />
      <ConditionField form={form} at={at} earlier={earlier} />
      <SwitchField form={form} name={at('required')} label={t('required')} />
      <QuestionToolbar list={list} index={index} />
    </Card>
  );
}

/** `list` is from useQuestionList. A question with an error is open whether picked or not. */
export function QuestionCard({ form, list, index }) {
  const name = `questions.${index}`;
  const question = useWatch({ control: form.control, name });
  const { errors } = useFormState({ control: form.control, name });
  // Stays open after its first error, or it would close while the user is correcting it.
  const [hadError, setHadError] = useState(false);
  if (errors.questions?.[index] && !hadError) setHadError(true);
  const props = { question, index, earlier: form.getValues('questions').slice(0, index) };
  const close = () => {
    setHadError(false);
    list.open(null);
  };
  return hadError || list.openId === question.id ? (
    <Fields form={form} list={list} onClose={close} {...props} />
  ) : (
    <Summary {...props} onOpen={() => list.open(question.id)} />
  );
}

const styles = StyleSheet.create({ tools: { justifyContent: 'space-between' } });
