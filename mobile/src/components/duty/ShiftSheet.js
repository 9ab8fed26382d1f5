// Adds or edits one weekly period or one-off change.
import mapValues from 'lodash/mapValues';
import pick from 'lodash/pick';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { addDays } from 'rules/calendar.js';
import { dutyChangeSchema, dutyPeriodSchema } from 'rules/schemas/duty.js';
import { WEEKDAYS } from 'rules/workingHours.js';
import { useCreate } from '../../hooks/common/useCreate';
import { useEditForm } from '../../hooks/common/useEditForm';
import { useDeleteShift, useSaveShift } from '../../hooks/duty/useDuty';
import { joinDetails, optionsFrom } from '../../i18n/format';
import { confirmDelete, toastError } from '../../services/feedback';
import { studioToday } from '../../store/studioClock';
import { Banner, Button } from '../common';
import { ChoiceField, DateField, FormSheet, TimeField } from '../forms';
import { describeAbsence, describeDays, describeShift, nameOf } from './wording';

const NIGHT = { userId: null, from: '17:00', to: '08:00' };

const LISTS = {
  periods: {
    schema: dutyPeriodSchema,
    blank: () => ({ ...NIGHT, days: [] }),
    Fields({ field }) {
      const { t } = useTranslation();
      return (
        <>
          <ChoiceField
            {...field('days')}
            picks="many"
            options={optionsFrom(WEEKDAYS, 'inbox.weekdays')}
          />
          <TimeField {...field('from')} />
          <TimeField {...field('to')} hint={t('duty.periods.overnightHint')} />
        </>
      );
    },
  },
  changes: {
    schema: dutyChangeSchema,
    blank: () => ({ ...NIGHT, fromDate: studioToday(), toDate: addDays(studioToday(), 1) }),
    Fields: ({ field }) => (
      <>
        <DateField {...field('fromDate')} />
        <TimeField {...field('from')} />
        <DateField {...field('toDate')} />
        <TimeField {...field('to')} />
      </>
    ),
  },
};

/** A `shift` that was deleted elsewhere meanwhile is added again by saving. */
export function ShiftSheet({ duty, list, shift, onClose }) {
  const { t } = useTranslation();
  const { schema, blank, Fields } = LISTS[list];
  const firstId = useRef(shift?.originalId);
  const current = duty[list].find(({ originalId }) => originalId === firstId.current);
  const shows = { userId: userId => nameOf(duty.members, userId), days: describeDays };
  const parts = mapValues(blank(), (_value, name) => ({
    label: t(`duty.fields.${name}`),
    show: shows[name],
  }));
  const form = useEditForm({
    schema,
    saved: current,
    toValues: (saved = blank()) => pick(saved, Object.keys(parts)),
    parts,
  });
  const saving = useSaveShift(list);
  const deleting = useDeleteShift(list);
  const field = name => ({ form, name, label: parts[name].label });

  // The list can show an earlier try, whose answer was lost. The next is then an edit of it.
  const saveOnce = useCreate(
    body => {
      if (!body.replaces) firstId.current = body.id;
      return saving.attempt(body);
    },
    ({ id, createAnew }) => createAnew({ replaces: current?.id ?? id }),
  );
  const save = form.submitWith(values => saveOnce(values, { replaces: current?.id }).then(onClose));

  async function remove() {
    const described = joinDetails(nameOf(duty.members, current.userId), describeShift(current));
    if (await confirmDelete(t(`duty.${list}.deleteTitle`), described)) {
      deleting.attempt(current.id).then(onClose, toastError);
    }
  }

  return (
    <FormSheet
      title={t(`duty.${list}.one`)}
      form={form}
      hasLongForm
      onSave={save}
      onClose={onClose}
    >
      {shift && !current && !deleting.isPending && <Banner text={t('duty.deletedMeanwhile')} />}
      <ChoiceField
        {...field('userId')}
        options={duty.members.map(member => ({
          value: member.id,
          label: joinDetails(nameOf(duty.members, member.id), describeAbsence(member)),
        }))}
      />
      <Fields field={field} />
      {shift && current && (
        <Button
          mode="outlined"
          icon="trash-can-outline"
          label={t('common.delete')}
          isDangerous
          isBusy={deleting.isPending}
          onPress={remove}
        />
      )}
    </FormSheet>
  );
}
