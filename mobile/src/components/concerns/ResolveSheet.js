import { useTranslation } from 'react-i18next';
import { RESOLUTION_NOTE_LIMIT, resolutionSchema } from 'rules/schemas/concerns.js';
import { useSchemaForm } from '../../hooks/common/useSchemaForm';
import { useResolving } from '../../hooks/concerns/useConcernActions';
import { identifyPatient } from '../../i18n/format';
import { Stack, Text } from '../common';
import { FormSheet, TextField } from '../forms';
import { ConcernLine } from './ConcernLine';

/**
 * Resolves the groups of `rows`, each a {patient, groups}. Keep them as they were when the sheet
 * opened: it must not gain a concern, nor go with a note half typed when a colleague is quicker.
 */
export function ResolveSheet({ rows, onResolved, onClose }) {
  const { t } = useTranslation();
  const ids = rows.flatMap(({ groups }) => groups.flatMap(group => group.ids));
  const form = useSchemaForm(resolutionSchema, { note: '' });
  const resolve = useResolving(ids);
  const save = form.submitWith(async ({ note }) => {
    await resolve(note);
    onClose();
    onResolved?.();
  });

  return (
    <FormSheet
      title={t('concerns.resolveTitle', { count: ids.length })}
      form={form}
      icon="check"
      label={t('concerns.resolve')}
      onSave={save}
      onClose={onClose}
    >
      {rows.map(({ patient, groups }) => (
        <Stack key={patient.id} gap="xs">
          <Text variant="detail">{identifyPatient(patient)}</Text>
          {groups.map(group => (
            <ConcernLine key={group.ids[0]} group={group} />
          ))}
        </Stack>
      ))}
      <TextField
        form={form}
        name="note"
        isOptional
        multiline
        label={t('concerns.note')}
        hint={t(rows.length > 1 ? 'concerns.notesHint' : 'concerns.noteHint')}
        limit={RESOLUTION_NOTE_LIMIT}
      />
    </FormSheet>
  );
}
