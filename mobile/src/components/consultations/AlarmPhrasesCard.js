import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { splitPhrases } from 'rules/alarms/phrases.js';
import { alarmPhraseSchema } from 'rules/schemas/inboxSettings.js';
import { useLeaveGuard } from '../../hooks/common/useLeaveGuard';
import { useSchemaForm } from '../../hooks/common/useSchemaForm';
import {
  useAddAlarmPhrase,
  useRemoveAlarmPhrase,
} from '../../hooks/consultations/useInboxSettings';
import { confirmDelete, toast } from '../../services/feedback';
import { Banner, Card, Chip, ChipGroup, IconButton, Pill, Row, Text } from '../common';
import { TextField } from '../forms';

function NewPhrases() {
  const { t } = useTranslation();
  const form = useSchemaForm(alarmPhraseSchema, { phrase: '' });
  useLeaveGuard(form.hasChanges);
  const adding = useAddAlarmPhrase();
  const typed = useWatch({ control: form.control, name: 'phrase' });
  const parts = splitPhrases(typed);
  const failure = form.formState.errors.root?.message;
  const add = form.submitWith(async values => {
    await adding.attempt(values);
    toast(t('alarms.phrases.added'));
    // On a slow connection, the next one may have been begun.
    if (form.getValues('phrase') === typed) form.reset();
  });
  return (
    <>
      <TextField
        form={form}
        name="phrase"
        label={t('alarms.phrases.new')}
        hint={t('alarms.phrases.newHint')}
        autoCapitalize="none"
        onSubmitEditing={() => add()}
        right={
          <IconButton
            label={t('common.add')}
            icon="plus"
            isFilled
            disabled={adding.isPending}
            onPress={add}
          />
        }
      />
      {failure && <Banner tone="danger" icon="alert-circle-outline" text={failure} />}
      {parts.length > 1 && (
        <>
          <Text variant="label">{t('alarms.phrases.split', { count: parts.length })}</Text>
          <Row wraps gap="xs">
            {parts.map(part => (
              <Pill key={part} tone="primary" label={part} />
            ))}
          </Row>
        </>
      )}
    </>
  );
}

export function AlarmPhrasesCard({ phrases }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'alarms.phrases' });
  const removing = useRemoveAlarmPhrase();

  async function remove(phrase) {
    if (await confirmDelete(t('removeTitle', { phrase }), t('removeHint'))) {
      removing.run({ phrase });
    }
  }

  return (
    <Card title={t('title')}>
      <Text variant="detail" color="muted">
        {t('hint')}
      </Text>
      {phrases.length === 0 ? (
        <Text>{t('empty')}</Text>
      ) : (
        <ChipGroup>
          {phrases.map(phrase => (
            <Chip key={phrase} isRemovable label={phrase} onPress={() => remove(phrase)} />
          ))}
        </ChipGroup>
      )}
      <NewPhrases />
    </Card>
  );
}
