// The form behind Send Follow-up, which sends one template or starts one plan.
import map from 'lodash/map';
import pick from 'lodash/pick';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { addDays } from 'rules/calendar.js';
import { DAYS_TO_ANSWER } from 'rules/followUps/dueDates.js';
import { sendFollowUpSchema } from 'rules/schemas/assignments.js';
import { date, optional } from 'rules/schemas/fields.js';
import { startPlanSchema } from 'rules/schemas/plans.js';
import { errorMessage } from '../../i18n/errors';
import { describeSchedule } from '../../i18n/followUps';
import { describePatient, joinDetails } from '../../i18n/format';
import { confirm, toast } from '../../services/feedback';
import { studioToday } from '../../store/studioClock';
import { useCreate } from '../common/useCreate';
import { useLeaveGuard } from '../common/useLeaveGuard';
import { useSchemaForm } from '../common/useSchemaForm';
import { usePlans } from './usePlans';
import { useSendFollowUp, useSendingPreview, useStartPlan } from './useSending';
import { useTemplates } from './useTemplates';

const PREVIEWED = ['audience', 'templateId', 'planId', 'includeRunning', 'includeIds'];

const planFormSchema = startPlanSchema.safeExtend({ dates: z.record(z.string(), optional(date)) });

/** Checks the values as a plan or as a form. Dates of patients who are not listed are dropped. */
const schemaFor = datedPatients =>
  z.any().transform((values, context) => {
    const typed = {
      ...values,
      follows: values.follows && values.audience.type !== 'list',
      dates: pick(values.dates, map(datedPatients.current, 'id')),
    };
    const { data, error } = (values.planId ? planFormSchema : sendFollowUpSchema).safeParse(typed, {
      reportInput: true,
    });
    error?.issues.forEach(({ message, ...issue }) => context.addIssue(issue));
    return data;
  });

export function useSendingForm(starting) {
  const { t } = useTranslation();
  const datedPatients = useRef([]);
  const form = useSchemaForm(schemaFor(datedPatients), {
    templateId: null,
    planId: null,
    includeRunning: false,
    includeIds: [],
    follows: false,
    dueDate: addDays(studioToday(), DAYS_TO_ANSWER),
    recurrenceDays: '',
    endsOn: '',
    dates: {},
    ...starting,
  });
  const leave = useLeaveGuard(form.formState.isDirty);
  const values = form.watch();
  const request = pick(values, PREVIEWED);
  const preview = useSendingPreview(request);
  const plan = usePlans().data?.find(({ id }) => id === values.planId);
  const template = useTemplates().data?.find(({ id }) => id === values.templateId);
  const groups = preview.data?.groups;
  datedPatients.current = groups ? [...groups.inApp.patients, ...groups.byPhone.patients] : [];
  const [sending, planning] = [useSendFollowUp(), useStartPlan()];
  const sendOnce = useCreate(body => (body.planId ? planning : sending).attempt(body));

  async function sendForm(body) {
    const { createdCount, skippedCount } = await sendOnce(body);
    return [t('followUps.sending.sent', { count: createdCount }), skippedCount];
  }

  async function startPlan({ dates, ...body }) {
    const startDates = Object.entries(dates)
      .filter(([, startDate]) => startDate)
      .map(([patientId, startDate]) => ({ patientId, startDate }));
    const { startedCount, awaitingCount, skippedCount } = await sendOnce({ ...body, startDates });
    const outcome = joinDetails(
      t('followUps.sending.started', { count: startedCount }),
      awaitingCount > 0 && t('followUps.sending.awaiting', { count: awaitingCount }),
    );
    return [outcome, skippedCount];
  }

  const confirmSend = (body, { recipientCount }) =>
    body.audience.type === 'list' ||
    confirm({
      title: t('followUps.sending.question', { count: recipientCount }),
      message: [
        (plan ?? template)?.title,
        !plan && describeSchedule(body),
        body.follows && t('followUps.sending.followsHint'),
      ]
        .filter(Boolean)
        .join('\n'),
      confirmLabel: t('followUps.sending.send'),
    });

  const confirmRepeat = patient =>
    confirm({
      title: t('followUps.sending.repeatQuestion', patient),
      message: [describePatient(patient), t('followUps.sending.repeatHint')].join('\n'),
      confirmLabel: t('followUps.sending.repeat'),
    });

  const send = form.submitWith(async body => {
    const { data, error } = preview.data ? preview : await preview.refetch();
    if (!data) throw error;
    const { running } = data.groups;
    const isAllRunning = data.recipientCount === 0 && running.count > 0 && !body.follows;
    // A plan needs the patient's start date too, so it cannot be settled by a question.
    const repeated = isAllRunning && !plan && running.count === 1 && running.patients[0];
    if (isAllRunning && !repeated) {
      return form.setError('root', { message: t('followUps.sending.allRunning') });
    }
    if (!body.planId && body.dueDate < studioToday()) {
      return form.setError('dueDate', { message: errorMessage({ code: 'due_date_past' }) });
    }
    if (!(await (repeated ? confirmRepeat(repeated) : confirmSend(body, data)))) return;
    const agreed = repeated ? { ...body, includeIds: [repeated.id] } : body;
    const [outcome, skippedCount] = await (body.planId ? startPlan : sendForm)(agreed);
    toast(
      joinDetails(
        outcome,
        skippedCount > 0 && t('followUps.sending.skipped', { count: skippedCount }),
      ),
    );
    leave();
  });

  return { form, request, preview, plan, datedPatients: datedPatients.current, send };
}
