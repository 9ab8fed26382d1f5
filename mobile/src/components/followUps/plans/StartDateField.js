import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { parseDate } from 'rules/calendar.js';
import { planSchedule } from 'rules/followUps/dueDates.js';
import { sizes } from '../../../config/theme';
import { formatDate, joinDetails } from '../../../i18n/format';
import { studioToday } from '../../../store/studioClock';
import { Fill, Icon, Row, Stack, Text } from '../../common';
import { DateField } from '../../forms';

/** One patient's start date, over the due dates that it gives. */
export function StartDateField({ plan, ...field }) {
  const { t } = useTranslation();
  const startDate = parseDate(useWatch({ control: field.form.control, name: field.name }) ?? '');
  const steps = startDate ? planSchedule(plan.steps, startDate, studioToday()) : [];
  return (
    <Stack gap="xs">
      <DateField {...field} />
      {steps.map(({ templateId, title, dueDate, isPast }) => (
        <Row key={`${templateId} ${dueDate}`}>
          <Icon
            name={isPast ? 'calendar-remove-outline' : 'calendar-check-outline'}
            size={sizes.iconSmall}
            color={isPast ? 'caution' : 'primary'}
          />
          <Fill>
            <Text variant="detail" color={isPast ? 'caution' : 'text'}>
              {joinDetails(formatDate(dueDate), isPast ? t('followUps.plans.past') : title)}
            </Text>
          </Fill>
        </Row>
      ))}
    </Stack>
  );
}
