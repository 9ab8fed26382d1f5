import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate, joinDetails } from '../../i18n/format';
import { Card, Fact, Fill, Icon, Pill, Row, Text } from '../common';
import { FiledAnswers } from '../followUps/FiledAnswers';
import { Thumbnail } from '../images/Thumbnail';

const TYPE_ICONS = {
  visit: 'stethoscope',
  ecg: 'heart-pulse',
  medication_change: 'pill',
  event: 'alert-outline',
  note: 'note-text-outline',
};

// How a record that was filed from elsewhere shows its content, by `origin.kind`.
const ORIGINS = { followUp: FiledAnswers };

export const RecordCard = memo(function Entry({ record }) {
  const { t } = useTranslation();
  const { type, title, date, authorName, rhythm, symptoms, medications, attachmentUrl, origin } =
    record;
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
        {rhythm && (
          <Pill
            tone={rhythm === 'AF' ? 'caution' : 'primary'}
            icon="pulse"
            label={t(`records.rhythms.${rhythm}`)}
          />
        )}
      </Row>
      {Filed && <Filed record={record} />}
      {Boolean(symptoms) && <Fact label={t('records.symptoms')} value={symptoms} />}
      {Boolean(medications) && <Fact label={t('records.medications')} value={medications} />}
      {attachmentUrl && <Thumbnail url={attachmentUrl} />}
    </Card>
  );
});
