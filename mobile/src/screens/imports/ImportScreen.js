import { useTranslation } from 'react-i18next';
import { Screen, Skeleton } from '../../components/common';
import { ImportActions } from '../../components/imports/ImportActions';
import { ImportGuide } from '../../components/imports/ImportGuide';
import { ImportOutcome } from '../../components/imports/ImportOutcome';
import { useImport } from '../../hooks/imports/useImport';

export function ImportScreen() {
  const { t } = useTranslation();
  const flow = useImport();
  const { file, outcome, isSaved, isChecking } = flow;
  return (
    <Screen title={t('imports.title')} subtitle={file?.name} footer={<ImportActions flow={flow} />}>
      {outcome && <ImportOutcome key={String(isSaved)} outcome={outcome} isSaved={isSaved} />}
      {!outcome && (isChecking ? <Skeleton /> : <ImportGuide />)}
    </Screen>
  );
}
