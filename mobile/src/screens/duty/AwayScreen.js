import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { standInFor } from 'rules/duty.js';
import { awaySchema } from 'rules/schemas/duty.js';
import {
  Button,
  Card,
  EmptyState,
  QueryView,
  Screen,
  ScreenFooter,
  ScrollPage,
  Text,
} from '../../components/common';
import { ColleagueField } from '../../components/duty/ColleagueField';
import { describeAbsence, isAway } from '../../components/duty/wording';
import { DateField, FormActions } from '../../components/forms';
import { useMe } from '../../hooks/accounts/useAccount';
import { useLeaveGuard } from '../../hooks/common/useLeaveGuard';
import { useSchemaForm } from '../../hooks/common/useSchemaForm';
import { useComeBack, useDuty, useGoAway } from '../../hooks/duty/useDuty';

function AwayForm({ members, absence, onSaved }) {
  const { t } = useTranslation();
  const form = useSchemaForm(awaySchema, absence ?? { until: '', coverId: null });
  useLeaveGuard(form.formState.isDirty);
  const { attempt } = useGoAway();
  const save = form.submitWith(values => attempt(values).then(onSaved));
  return (
    <>
      <ScrollPage>
        <Card gap="md">
          <DateField form={form} name="until" label={t('duty.away.lastDay')} />
          <ColleagueField
            form={form}
            name="coverId"
            label={t('duty.away.cover')}
            members={members}
          />
        </Card>
        <Text variant="detail" color="muted">
          {t('duty.away.effect')}
        </Text>
      </ScrollPage>
      <ScreenFooter>
        <FormActions
          form={form}
          label={t(absence ? 'common.save' : 'duty.away.go')}
          onPress={save}
        />
      </ScreenFooter>
    </>
  );
}

function Absence({ own, cover, onChange }) {
  const { t } = useTranslation();
  const { run, isPending } = useComeBack();
  return (
    <ScrollPage>
      <Card title={describeAbsence(own)}>
        <Text>
          {cover ? t('duty.away.coveredBy', { name: cover.displayName }) : t('duty.away.uncovered')}
        </Text>
        <Text variant="detail" color="muted">
          {t('duty.away.backHint')}
        </Text>
        <Button label={t('duty.away.back')} isBusy={isPending} onPress={run} />
        <Button mode="outlined" label={t('duty.away.change')} onPress={onChange} />
      </Card>
    </ScrollPage>
  );
}

function Away({ members }) {
  const { t } = useTranslation();
  const me = useMe();
  const [isChanging, setIsChanging] = useState(false);
  const own = members.find(({ id }) => id === me.id);
  const cover = standInFor(members, me.id);

  if (isAway(own) && !isChanging) {
    return <Absence own={own} cover={cover} onChange={() => setIsChanging(true)} />;
  }
  if (members.every(member => member === own || isAway(member))) {
    return (
      <EmptyState
        icon="account-off-outline"
        title={t('duty.away.nobody')}
        hint={t(members.length === 1 ? 'duty.away.aloneHint' : 'duty.away.allAwayHint')}
      />
    );
  }
  return (
    <AwayForm
      members={members}
      absence={isAway(own) ? { until: own.away.until, coverId: cover?.id ?? null } : null}
      onSaved={() => setIsChanging(false)}
    />
  );
}

export function AwayScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('duty.away.title')}>
      <QueryView query={useDuty()}>{({ members }) => <Away members={members} />}</QueryView>
    </Screen>
  );
}
