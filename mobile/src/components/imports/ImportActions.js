import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner, Button } from '../common';

/** The next step of `useImport`, under whatever stopped the last one. */
export function ImportActions({ flow }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { file, outcome, problem, canRetry, isChecking, isSaving, isSaved } = flow;
  const count = outcome?.created.length ?? 0;

  if (isSaved) return <Button label={t('common.done')} onPress={navigation.goBack} />;
  if (isChecking) return <Button isBusy label={t('imports.checking')} />;
  if (isSaving) return <Button isBusy label={t('imports.saving')} />;
  return (
    <>
      {problem && <Banner tone="danger" icon="alert-circle-outline" text={problem} />}
      {canRetry && <Button icon="refresh" label={t('common.retry')} onPress={flow.checkAgain} />}
      {count > 0 && <Button label={t('imports.confirm', { count })} onPress={flow.save} />}
      <Button
        mode={canRetry || count > 0 ? 'text' : 'filled'}
        icon="file-search-outline"
        label={t(file ? 'imports.chooseAnother' : 'imports.choose')}
        onPress={flow.choose}
      />
    </>
  );
}
