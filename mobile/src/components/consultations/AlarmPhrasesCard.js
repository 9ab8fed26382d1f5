import { useTranslation } from 'react-i18next';
import { alarmPhraseSchema } from 'rules/schemas/inboxSettings.js';
import { useSchemaForm } from '../../hooks/common/useSchemaForm';
import {
  useAddAlarmPhrase,
  useRemoveAlarmPhrase,
} from '../../hooks/consultations/useInboxSettings';
import { confirmDelete, toastError } from '../../services/feedback';
import { Card, Chip, ChipGroup, IconButton, Text } from '../common';
import { TextField } from '../forms';

export function AlarmPhrasesCard({ phrases }) {
  const { t } = useTranslation();
  const form = useSchemaForm(alarmPhraseSchema, { phrase: '' });
  const adding = useAddAlarmPhrase();
  const removing = useRemoveAlarmPhrase();
  const add = form.submitWith(values =>
    adding.attempt(values).then(() => form.reset(), toastError),
  );

  async function remove(phrase) {
    const title = t('inbox.settings.removePhraseTitle', { phrase });
    if (await confirmDelete(title, t('inbox.settings.removePhraseHint'))) removing.run({ phrase });
  }

  return (
    <Card title={t('inbox.settings.alarmPhrases')}>
      <Text variant="detail" color="muted">
        {t('inbox.settings.alarmPhrasesHint')}
      </Text>
      <ChipGroup>
        {phrases.map(phrase => (
          <Chip key={phrase} isRemovable label={phrase} onPress={() => remove(phrase)} />
        ))}
      </ChipGroup>
      <TextField
        form={form}
        name="phrase"
        label={t('inbox.settings.newPhrase')}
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
    </Card>
  );
}
