// The edits that have not reached the server, refused ones first.
import sortBy from 'lodash/sortBy';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen, ScrollPage } from '../../components/common';
import { EditCard } from '../../components/offline/EditCard';
import { useEdits } from '../../hooks/offline/useEdits';

export function EditsScreen() {
  const { t } = useTranslation();
  const edits = sortBy(useEdits(), ({ refusal }) => !refusal);
  return (
    <Screen title={t('offline.title')}>
      <ScrollPage tabIndex={0}>
        {edits.map(edit => (
          <EditCard key={edit.id} edit={edit} />
        ))}
        {edits.length === 0 && (
          <EmptyState
            icon="cloud-check-outline"
            title={t('offline.empty')}
            hint={t('offline.emptyHint')}
          />
        )}
      </ScrollPage>
    </Screen>
  );
}
