import { useTranslation } from 'react-i18next';
import { formatDayAndTime, joinDetails } from '../../i18n/format';
import { Fact, Pill, Row } from '../common';

/** Says in words that a record or reading is retracted, by whom and why. */
export function Retraction({ item: { retractedAt, retractedByName, retractionReason } }) {
  const { t } = useTranslation();
  return (
    <>
      <Row>
        <Pill
          tone="danger"
          icon="cancel"
          label={t('versions.retractedBy', { name: retractedByName })}
        />
      </Row>
      <Fact
        label={joinDetails(t('versions.reason'), formatDayAndTime(retractedAt))}
        value={retractionReason}
      />
    </>
  );
}
