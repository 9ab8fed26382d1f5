// Why the server turned an edit down, and what the user can do about it.
import { useNavigation } from '@react-navigation/native';
import { t as translate } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useDiscardEdit } from '../../hooks/offline/useEdits';
import { errorMessage } from '../../i18n/errors';
import { isKeptApart } from '../../services/edits/overlay';
import { retryEdit } from '../../services/edits/queue';
import { Banner, Button, Row, Stack } from '../common';
import { ConflictChoice } from './ConflictChoice';
import { fieldLabel } from './editedFields';

const isPatientDeleted = ({ code, fields }) => code === 'not_found' && !fields;

function reasonFor(refusal) {
  if (isPatientDeleted(refusal)) return translate('offline.patientDeleted');
  const [field] = Object.keys(refusal.fields ?? {});
  const reason =
    refusal.code === 'not_found' ? translate('offline.pickDeleted') : errorMessage(refusal);
  return field ? translate('offline.fieldReason', { field: fieldLabel(field), reason }) : reason;
}

export function RefusalReason({ edit }) {
  useTranslation();
  return <Banner tone="danger" icon="alert-circle-outline" text={reasonFor(edit.refusal)} />;
}

export function Refusal({ edit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const discard = useDiscardEdit();
  const { kind, patientId, targetId, refusal } = edit;
  const fix = () =>
    kind === 'editPatient'
      ? navigation.navigate('EditPatient', { patientId })
      : navigation.navigate('EditRecord', { patientId, recordId: targetId });
  return (
    <Stack gap="sm">
      <RefusalReason edit={edit} />
      <Row wraps>
        {refusal.isTemporary && (
          <Button label={t('common.retry')} onPress={() => retryEdit(edit)} />
        )}
        {refusal.theirs && <ConflictChoice key={edit.id} edit={edit} />}
        {!isPatientDeleted(refusal) && !isKeptApart(edit) && (
          <Button mode="outlined" icon="pencil-outline" label={t('offline.fix')} onPress={fix} />
        )}
        <Button mode="text" isDangerous label={t('common.discard')} onPress={() => discard(edit)} />
      </Row>
    </Stack>
  );
}
