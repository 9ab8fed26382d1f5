import { useTranslation } from 'react-i18next';
import { formatDayAndTime, joinDetails } from '../../i18n/format';
import { Fact, Pill, Row } from '../common';

/** Says in words that a record or reading is retracted, by whom and why. */
export function Retraction({ item: { retractedAt, retractedByName, retractionReason } }) {
  const { t } = useTranslation();
  return (
    <>
      <Row>
        <Pill tone="danger" icon="cancel" label={t('versions.retracted')} />
      </Row>
      <Fact
        label={joinDetails(
          t('versions.retractedBy', { name: retractedByName }),
          formatDayAndTime(retractedAt),
        )}
        value={retractionReason}
      />
    </>
  );
}
