// The edits that lost to a later one, and those that have not reached the server, refused ones first.
import sortBy from 'lodash/sortBy';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen, ScrollPage } from '../../components/common';
import { EditCard } from '../../components/offline/EditCard';
import { OvertakenCard } from '../../components/offline/OvertakenCard';
import { useEdits } from '../../hooks/offline/useEdits';
import { useOvertakenEdits } from '../../hooks/offline/useOvertakenEdits';

export function EditsScreen() {
  const { t } = useTranslation();
  const edits = sortBy(useEdits(), ({ refusal }) => !refusal);
  const overtaken = useOvertakenEdits().data ?? [];
  return (
    <Screen title={t('offline.title')}>
      <ScrollPage tabIndex={0}>
        {overtaken.map(edit => (
          <OvertakenCard key={edit.id} edit={edit} />
        ))}
        {edits.map(edit => (
          <EditCard key={edit.id} edit={edit} />
        ))}
        {edits.length + overtaken.length === 0 && (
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
