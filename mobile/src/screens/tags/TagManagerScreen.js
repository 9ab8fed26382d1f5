import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Screen, ScrollPage } from '../../components/common';
import { RenameDiagnosisSheet } from '../../components/diagnoses/RenameDiagnosisSheet';
import { GroupCard } from '../../components/tags/GroupCard';
import { TagSheet } from '../../components/tags/TagSheet';
import { useDeleteDiagnosis, useDiagnoses } from '../../hooks/diagnoses/useDiagnoses';
import { useDeleteTag, useTags } from '../../hooks/tags/useTags';

export function TagManagerScreen() {
  const { t } = useTranslation();
  // {tag}, {diagnosis}, or {} for a new tag.
  const [editing, setEditing] = useState(null);
  const EditSheet = editing?.diagnosis ? RenameDiagnosisSheet : TagSheet;
  return (
    <Screen title={t('tags.manager')}>
      <ScrollPage>
        <GroupCard
          title={t('tags.tags')}
          icon="tag"
          query={useTags()}
          empty={t('tags.noTags')}
          onEdit={tag => setEditing({ tag })}
          deletion={useDeleteTag()}
        >
          <Button
            mode="outlined"
            icon="plus"
            label={t('tags.newTag')}
            onPress={() => setEditing({})}
          />
        </GroupCard>
        <GroupCard
          title={t('tags.diagnoses')}
          icon="heart-pulse"
          query={useDiagnoses()}
          empty={t('tags.noDiagnoses')}
          onEdit={diagnosis => setEditing({ diagnosis })}
          deletion={useDeleteDiagnosis()}
        />
      </ScrollPage>
      {editing && <EditSheet {...editing} onClose={() => setEditing(null)} />}
    </Screen>
  );
}
