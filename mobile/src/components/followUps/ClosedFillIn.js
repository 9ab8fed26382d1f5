// The foot of Fill in, once the form has been answered or cancelled: by a colleague, by the patient,
// or by a try whose answer was lost.
import { useNavigation } from '@react-navigation/native';
import cloneDeep from 'lodash/cloneDeep';
import isEqual from 'lodash/isEqual';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDraft } from '../../hooks/common/useDraft';
import { correctionKeyOf, toCorrection, withEntries } from '../../hooks/followUps/answerEntries';
import { Banner, Button } from '../common';

export function ClosedFillIn({ assignment, form }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { saveDraft } = useDraft(correctionKeyOf(assignment));
  const entries = useWatch({ control: form.control, name: 'entries' });
  const { id: assignmentId, questions, answers, state } = assignment;
  const isSubmitted = state === 'submitted';
  const typed = withEntries(questions).safeParse({ entries }).data?.entries;
  const isFiled = isSubmitted && isEqual(typed, answers);
  const isUnfiled = form.hasChanges && !isFiled;

  function leave() {
    form.discardDraft();
    navigation.goBack();
  }

  function correct() {
    const base = toCorrection(assignment);
    saveDraft({ ...base, entries: cloneDeep(entries), base });
    form.discardDraft();
    navigation.replace('CorrectFollowUp', { assignmentId });
  }

  return (
    <>
      <Banner text={t(isFiled ? 'followUps.fill.filedAlready' : 'followUps.fill.closed')} />
      {isSubmitted && isUnfiled && (
        <Button label={t('followUps.fill.asCorrection')} onPress={correct} />
      )}
      <Button
        mode="outlined"
        label={t(isUnfiled ? 'followUps.fill.discard' : 'common.done')}
        onPress={leave}
      />
    </>
  );
}
