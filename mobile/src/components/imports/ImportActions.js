import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useInviteCodeSheet } from '../../hooks/imports/useInviteCodeSheet';
import { Banner, Button } from '../common';

function SaveCodesButton({ outcome }) {
  const { t } = useTranslation();
  const { count, save, isPending } = useInviteCodeSheet(outcome);
  if (count === 0) return null;
  return (
    <Button
      icon="tray-arrow-down"
      label={t('imports.saveCodes', { count })}
      isBusy={isPending}
      onPress={save}
    />
  );
}

/** The next step of `useImport`, under whatever stopped the last one. */
export function ImportActions({ flow }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { file, outcome, problem, canRetry, isChecking, isSaving, isSaved } = flow;
  const count = outcome?.created.length ?? 0;

  if (isSaved) {
    return (
      <>
        <SaveCodesButton outcome={outcome} />
        <Button mode="text" label={t('common.done')} onPress={navigation.goBack} />
      </>
    );
  }
  if (isChecking) return <Button isBusy label={t('imports.checking')} />;
  if (isSaving) return <Button isBusy label={t('imports.saving')} />;
  return (
    <>
      {problem && <Banner tone="danger" icon="alert-circle-outline" text={problem} />}
      {canRetry && <Button icon="refresh" label={t('common.retry')} onPress={flow.checkAgain} />}
      {outcome && count === 0 && <SaveCodesButton outcome={outcome} />}
      {count > 0 && <Button label={t('imports.confirm', { count })} onPress={flow.save} />}
      <Button
        mode={canRetry || outcome ? 'text' : 'filled'}
        icon="file-search-outline"
        label={t(file ? 'imports.chooseAnother' : 'imports.choose')}
        onPress={flow.choose}
      />
    </>
  );
}
