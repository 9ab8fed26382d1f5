import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { handoverSchema } from 'rules/schemas/consultations.js';
import { useMe } from '../../hooks/accounts/useAccount';
import { useCreate } from '../../hooks/common/useCreate';
import { useDraft } from '../../hooks/common/useDraft';
import { useSchemaForm } from '../../hooks/common/useSchemaForm';
import { useHandOver } from '../../hooks/consultations/useThread';
import { useStudio } from '../../hooks/studios/useStudio';
import { Banner, QueryView, Sheet } from '../common';
import { ColleagueField } from '../duty/ColleagueField';
import { FormActions, TextField } from '../forms';

export function HandoverSheet({
  consultation: { id: threadId, claimedBy, claimedByName },
  onClose,
}) {
  const { t } = useTranslation();
  const me = useMe();
  const { readDraft, saveDraft } = useDraft(`handover:${threadId}`);
  const form = useSchemaForm(handoverSchema, { toUserId: null, note: readDraft() ?? '' });
  // The claim holder whom the warning named. If that has changed since, the server refuses.
  const [warnedOf, setWarnedOf] = useState(claimedBy);
  const handOverOnce = useCreate(useHandOver(threadId).attempt);
  const handOver = form.submitWith(async values => {
    setWarnedOf(claimedBy);
    await handOverOnce(values, { takeOverFrom: warnedOf });
    saveDraft('');
    onClose();
  });

  return (
    <Sheet
      title={t('consultations.handOver')}
      onClose={onClose}
      footer={<FormActions form={form} label={t('consultations.handOverNow')} onPress={handOver} />}
    >
      {claimedBy && claimedBy !== me.id && (
        <Banner
          icon="account-alert-outline"
          text={t('consultations.claimedBy', { name: claimedByName })}
        />
      )}
      <QueryView query={useStudio()} rows={1}>
        {({ members }) => (
          <ColleagueField
            form={form}
            name="toUserId"
            label={t('consultations.colleague')}
            members={members}
          />
        )}
      </QueryView>
      <TextField
        form={form}
        name="note"
        label={t('consultations.handOverNote')}
        hint={t('consultations.noteHint')}
        isOptional
        multiline
        onTyped={saveDraft}
      />
    </Sheet>
  );
}
