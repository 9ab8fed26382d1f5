import { t } from 'i18next';
import { formatDay, joinDetails } from './format';

export const describeTemplate = ({ questions, version }) =>
  joinDetails(
    t('followUps.templates.questionCount', { count: questions.length }),
    version > 1 && t('followUps.templates.version', { version }),
  );

export const describeRepeat = ({ recurrenceDays, endsOn }) =>
  joinDetails(
    recurrenceDays && t('followUps.every', { count: recurrenceDays }),
    endsOn && t('followUps.until', { day: formatDay(endsOn) }),
  );

export const describeSchedule = form =>
  joinDetails(t('followUps.due', { day: formatDay(form.dueDate) }), describeRepeat(form));
