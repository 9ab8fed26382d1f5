// Adds or edits one weekly period or one-off change.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { addDays } from 'rules/calendar.js';
import { dutyChangeSchema, dutyPeriodSchema } from 'rules/schemas/duty.js';
import { WEEKDAYS } from 'rules/workingHours.js';
import { v4 as uuid } from 'uuid';
import { useSchemaForm } from '../../hooks/common/useSchemaForm';
import { useDeleteShift, useSaveShift } from '../../hooks/duty/useDuty';
import { joinDetails, optionsFrom } from '../../i18n/format';
import { confirmDelete, confirmDiscard, toastError } from '../../services/feedback';
import { studioToday } from '../../store/studioClock';
import { Banner, Button, Sheet } from '../common';
import { ChoiceField, DateField, FormActions, TimeField } from '../forms';
import { describeAbsence, describeShift, nameOf } from './wording';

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

/** If `shift` changes elsewhere meanwhile, the sheet says how, and saving replaces that version. */
export function ShiftSheet({ duty, list, shift, onClose }) {
  const { t } = useTranslation();
  const { schema, blank, Fields } = LISTS[list];
  // Once a save is known to be stored, the next is an edit of it and needs an id of its own.
  const [ownIds, setOwnIds] = useState(() => [uuid()]);
  const form = useSchemaForm(schema, shift ?? blank());
  const saving = useSaveShift(list);
  const deleting = useDeleteShift(list);
  const field = name => ({ form, name, label: t(`duty.fields.${name}`) });
  const describe = one => joinDetails(nameOf(duty.members, one.userId), describeShift(one));

  const current = duty[list].find(
    ({ originalId }) => originalId === (shift?.originalId ?? ownIds[0]),
  );
  // The list can show this very save, whose answer was lost.
  const isStored = ownIds.includes(current?.id);
  const isOvertaken = shift && !isStored && current?.id !== shift.id && !deleting.isPending;

  const save = form.submitWith(async values => {
    const ids = current?.id === ownIds.at(-1) ? [...ownIds, uuid()] : ownIds;
    setOwnIds(ids);
    await saving.attempt({ ...values, id: ids.at(-1), replaces: current?.id });
    onClose();
  });

  async function remove() {
    if (await confirmDelete(t(`duty.${list}.deleteTitle`), describe(current))) {
      deleting.attempt(current.id).then(onClose, toastError);
    }
  }

  const { isDirty } = form.formState;
  const close = async () => (!isDirty || isStored || (await confirmDiscard())) && onClose();

  return (
    <Sheet
      title={t(`duty.${list}.one`)}
      onClose={close}
      footer={<FormActions form={form} hasLongForm label={t('common.save')} onPress={save} />}
    >
      {isOvertaken && (
        <Banner
          text={
            current
              ? t('duty.changedMeanwhile', { shift: describe(current) })
              : t('duty.deletedMeanwhile')
          }
        />
      )}
      <ChoiceField
        {...field('userId')}
        options={duty.members.map(member => ({
          value: member.id,
          label: joinDetails(member.displayName, describeAbsence(member)),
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
    </Sheet>
  );
}
