import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { isEditableRecord } from 'rules/schemas/records.js';
import { isFiledByForm } from 'rules/schemas/retraction.js';
import { formatDate, formatDayAndTime, joinDetails } from '../../i18n/format';
import { isKeptApart } from '../../services/edits/overlay';
import { Card, Fact, Fill, Icon, IconButton, ListItem, Pill, Row, Stack, Text } from '../common';
import { FiledConcerns } from '../concerns/FiledConcerns';
import { FiledMessages } from '../consultations/FiledMessages';
import { FiledAnswers } from '../followUps/FiledAnswers';
import { Thumbnail } from '../images/Thumbnail';
import { Changes } from '../offline/Changes';
import { Refusal } from '../offline/Refusal';
import { SyncStatusPill } from '../offline/SyncStatusPill';
import { Retraction } from '../versions/Retraction';

const TYPE_ICONS = {
  visit: 'stethoscope',
  ecg: 'heart-pulse',
  medication_change: 'pill',
  event: 'alert-outline',
  note: 'note-text-outline',
};

// How a record that was filed from elsewhere shows its content, by `origin.kind`.
const ORIGINS = { followUp: FiledAnswers, consultation: FiledMessages, concern: FiledConcerns };

export const RecordCard = memo(function Entry({ record, onRetract }) {
  const { t } = useTranslation();
  const { type, title, date, authorName, rhythm, symptoms, medications, attachmentUrl, origin } =
    record;
  const {
    id: recordId,
    patientId,
    isPending,
    refusedEdit,
    lastEditedAt,
    lastEditedByName,
  } = record;
  const isStruck = Boolean(record.retractedAt);
  const rhythmTone = rhythm === 'AF' ? 'caution' : 'primary';
  const navigation = useNavigation();
  const Filed = ORIGINS[origin?.kind];
  return (
    <Card role="article">
      <Stack gap="xxs">
        <Row>
          <Icon name={TYPE_ICONS[type]} color="primary" />
          <Fill>
            <Text variant="strong" isStruck={isStruck}>
              {title ?? t(`records.types.${type}`)}
            </Text>
          </Fill>
          {!isStruck && isEditableRecord(record) && (
            <IconButton
              label={t('records.edit')}
              icon="pencil-outline"
              onPress={() => navigation.navigate('EditRecord', { patientId, recordId })}
            />
          )}
          {!isStruck && !isFiledByForm(record) && !isPending && !refusedEdit && (
            <IconButton
              label={t('records.retract')}
              icon="cancel"
              color="muted"
              onPress={() => onRetract(record)}
            />
          )}
        </Row>
        <Text variant="detail" color="muted">
          {joinDetails(formatDate(date), authorName)}
        </Text>
      </Stack>
      {isStruck && <Retraction item={record} />}
      {(rhythm || isPending || refusedEdit) && (
        <Row wraps gap="xs">
          {rhythm && (
            <Pill
              tone={isStruck ? 'muted' : rhythmTone}
              icon="pulse"
              label={t(`records.rhythms.${rhythm}`)}
            />
          )}
          <SyncStatusPill item={record} />
        </Row>
      )}
      {Filed && <Filed record={record} isStruck={isStruck} />}
      {Boolean(symptoms) && (
        <Fact label={t('records.symptoms')} value={symptoms} isStruck={isStruck} />
      )}
      {Boolean(medications) && (
        <Fact label={t('records.medications')} value={medications} isStruck={isStruck} />
      )}
      {attachmentUrl && <Thumbnail url={attachmentUrl} />}
      {lastEditedAt && (
        <ListItem
          icon="history"
          title={t('versions.kinds.edited', { name: lastEditedByName })}
          detail={formatDayAndTime(lastEditedAt)}
          right={<Icon name="chevron-right" />}
          onPress={() => navigation.navigate('RecordHistory', { patientId, recordId })}
        />
      )}
      {refusedEdit && isKeptApart(refusedEdit) && (
        <>
          <Text variant="label">{t('offline.youWrote')}</Text>
          <Changes changes={refusedEdit.changes} />
        </>
      )}
      {refusedEdit && <Refusal edit={refusedEdit} />}
    </Card>
  );
});
