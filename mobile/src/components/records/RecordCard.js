import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { isEditableRecord } from 'rules/schemas/records.js';
import { formatDate, joinDetails } from '../../i18n/format';
import { Card, Fact, Fill, Icon, IconButton, Pill, Row, Text } from '../common';
import { FiledConcerns } from '../concerns/FiledConcerns';
import { FiledMessages } from '../consultations/FiledMessages';
import { FiledAnswers } from '../followUps/FiledAnswers';
import { Thumbnail } from '../images/Thumbnail';
import { Refusal } from '../offline/Refusal';
import { SyncStatusPill } from '../offline/SyncStatusPill';

const TYPE_ICONS = {
  visit: 'stethoscope',
  ecg: 'heart-pulse',
  medication_change: 'pill',
  event: 'alert-outline',
  note: 'note-text-outline',
};

// How a record that was filed from elsewhere shows its content, by `origin.kind`.
const ORIGINS = { followUp: FiledAnswers, consultation: FiledMessages, concern: FiledConcerns };

export const RecordCard = memo(function Entry({ record }) {
  const { t } = useTranslation();
  const { type, title, date, authorName, rhythm, symptoms, medications, attachmentUrl, origin } =
    record;
  const { id: recordId, patientId, isPending, refusedEdit } = record;
  const navigation = useNavigation();
  const Filed = ORIGINS[origin?.kind];
  return (
    <Card role="article">
      <Row gap="smd">
        <Icon name={TYPE_ICONS[type]} color="primary" />
        <Fill>
          <Text variant="strong">{title ?? t(`records.types.${type}`)}</Text>
          <Text variant="detail" color="muted">
            {joinDetails(formatDate(date), authorName)}
          </Text>
        </Fill>
        {isEditableRecord(record) && (
          <IconButton
            label={t('records.edit')}
            icon="pencil-outline"
            onPress={() => navigation.navigate('EditRecord', { patientId, recordId })}
          />
        )}
      </Row>
      {(rhythm || isPending || refusedEdit) && (
        <Row wraps gap="xs">
          {rhythm && (
            <Pill
              tone={rhythm === 'AF' ? 'caution' : 'primary'}
              icon="pulse"
              label={t(`records.rhythms.${rhythm}`)}
            />
          )}
          <SyncStatusPill item={record} />
        </Row>
      )}
      {Filed && <Filed record={record} />}
      {Boolean(symptoms) && <Fact label={t('records.symptoms')} value={symptoms} />}
      {Boolean(medications) && <Fact label={t('records.medications')} value={medications} />}
      {attachmentUrl && <Thumbnail url={attachmentUrl} />}
      {refusedEdit && <Refusal edit={refusedEdit} />}
    </Card>
  );
});
