import { useRef } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { proposeVital } from 'rules/followUps/vitalAnswers.js';
import { hasOptions, QUESTION_TYPES } from 'rules/followUps/questions.js';
import { VITALS } from 'rules/vitals.js';
import { optionsFrom } from '../../i18n/format';
import { Button, Card, Fill, IconButton, Row } from '../common';
import { ChoiceField, FieldFrame, SwitchField, TextField } from '../forms';

function OptionsEditor({ form, name }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name });
  const setOptions = options => form.setValue(name, options, { shouldDirty: true });
  return (
    <FieldFrame error={fieldState.error}>
      {field.value.map((_, index) => {
        const label = t('followUps.templates.option', { number: index + 1 });
        const remove = () =>
          setOptions(form.getValues(name).filter((__, other) => other !== index));
        return (
          <TextField
            key={index}
            form={form}
            name={`${name}.${index}`}
            label={label}
            hidesLabel
            placeholder={label}
            right={
              <IconButton
                label={t('common.removeNamed', { name: label })}
                icon="close"
                color="muted"
                onPress={remove}
              />
            }
          />
        );
      })}
      <Button
        mode="text"
        icon="plus"
        label={t('followUps.templates.addOption')}
        onPress={() => setOptions([...form.getValues(name), ''])}
      />
    </FieldFrame>
  );
}

/** `onMove(-1)` moves the question up. */
export function QuestionEditor({ form, index, count, onMove, onRemove }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'followUps.templates' });
  const at = field => `questions.${index}.${field}`;
  const set = (field, value) => form.setValue(at(field), value, { shouldDirty: true });
  const type = useWatch({ control: form.control, name: at('type') });
  // The wording proposes a vital only until someone has chosen one.
  const isVitalChosen = useRef(Boolean(form.getValues(at('text'))));

  function propose() {
    const { type: current, text } = form.getValues(`questions.${index}`);
    if (!isVitalChosen.current) set('vital', current === 'number' ? proposeVital(text) : null);
  }

  function fitToType(picked) {
    const options = form.getValues(at('options'));
    set(
      'options',
      hasOptions(picked) ? [options[0] ?? '', options[1] ?? '', ...options.slice(2)] : [],
    );
    if (picked !== 'number') ['min', 'max', 'vital'].forEach(field => set(field, null));
    propose();
  }

  const title = t('question', { number: index + 1 });
  const actions = (
    <Row gap="xxs">
      <IconButton
        label={t('moveUp')}
        icon="arrow-up"
        disabled={index === 0}
        onPress={() => onMove(-1)}
      />
      <IconButton
        label={t('moveDown')}
        icon="arrow-down"
        disabled={index === count - 1}
        onPress={() => onMove(1)}
      />
      <IconButton
        label={t('removeQuestion')}
        icon="trash-can-outline"
        color="danger"
        disabled={count === 1}
        onPress={onRemove}
      />
    </Row>
  );

  return (
    <Card role="group" aria-label={title} title={title} action={actions} gap="smd">
      <TextField form={form} name={at('text')} label={t('wording')} onTyped={propose} />
      <ChoiceField
        form={form}
        name={at('type')}
        label={t('type')}
        options={optionsFrom(QUESTION_TYPES, 'followUps.templates.types')}
        onPicked={fitToType}
      />
      {hasOptions(type) && <OptionsEditor form={form} name={at('options')} />}
      {type === 'number' && (
        <>
          <Row gap="md">
            {['min', 'max'].map(bound => (
              <Fill key={bound}>
                <TextField form={form} name={at(bound)} label={t(bound)} inputMode="decimal" />
              </Fill>
            ))}
          </Row>
          <ChoiceField
            form={form}
            name={at('vital')}
            label={t('vital')}
            isOptional
            options={optionsFrom(VITALS, 'readings.vitals')}
            onPicked={() => (isVitalChosen.current = true)}
          />
        </>
      )}
      <SwitchField form={form} name={at('required')} label={t('required')} />
    </Card>
  );
}
