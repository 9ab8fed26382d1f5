// Names who gets a form in the app, who gets it by telephone, and who has it already.
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RECIPIENT_GROUPS } from 'rules/schemas/assignments.js';
import { useRecipients } from '../../../hooks/followUps/useSending';
import { identifyPatient, joinNames } from '../../../i18n/format';
import { AudienceCount } from '../../audiences/AudienceCount';
import { Stack, Text } from '../../common';
import { ChoiceField, SwitchField } from '../../forms';

const isAllNamed = ({ count, patients }) => patients.length === count;

function Names({ name, group }) {
  const { t } = useTranslation();
  const { count, patients } = group;
  if (count === 0) return null;
  const names = patients.map(patient => patient.name);
  if (!isAllNamed(group)) names.push(t('audiences.more', { count: count - patients.length }));
  return (
    <>
      <Text variant="label">{t(`followUps.sending.lines.${name}`, { count })}</Text>
      <Text variant="detail">{joinNames(names)}</Text>
    </>
  );
}

function RunningChoice({ form, group }) {
  const { t } = useTranslation();
  const includesAll = useWatch({ control: form.control, name: 'includeRunning' });
  return (
    <Stack gap="xs">
      {!includesAll && (
        <ChoiceField
          form={form}
          name="includeIds"
          picks="many"
          label={t('followUps.sending.sendAgainTo')}
          options={group.patients.map(patient => ({
            value: patient.id,
            label: identifyPatient(patient),
            icon: 'checkbox-blank-outline',
          }))}
        />
      )}
      {(group.count > 1 || includesAll) && (
        <SwitchField
          form={form}
          name="includeRunning"
          label={t('followUps.sending.sendAgainToAll', { count: group.count })}
        />
      )}
    </Stack>
  );
}

/** `request` is the body that `preview` was asked with. */
export function SendingPreview({ form, preview, request }) {
  const { t } = useTranslation();
  const groups = preview.data?.groups;
  const tabs = RECIPIENT_GROUPS.filter(name => groups?.[name].count > 0).map(value => ({
    value,
    label: t(`followUps.sending.groups.${value}`, { count: groups[value].count }),
  }));
  const useNames = params => useRecipients({ ...request, ...params });
  return (
    <>
      <AudienceCount
        form={form}
        preview={preview}
        names={tabs.length > 0 && { groups: tabs, useNames }}
      >
        {groups &&
          ['inApp', 'byPhone', 'running'].map(name => (
            <Names key={name} name={name} group={groups[name]} />
          ))}
      </AudienceCount>
      {groups?.running.count > 0 && <RunningChoice form={form} group={groups.running} />}
    </>
  );
}
