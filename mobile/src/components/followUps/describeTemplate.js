import { t } from 'i18next';
import { joinDetails } from '../../i18n/format';

export const describeTemplate = ({ questions, version }) =>
  joinDetails(
    t('followUps.templates.questionCount', { count: questions.length }),
    version > 1 && t('followUps.templates.version', { version }),
  );
