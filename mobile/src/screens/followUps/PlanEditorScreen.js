import uniqBy from 'lodash/uniqBy';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { planSchema, STEP_LIMIT } from 'rules/schemas/plans.js';
import {
  Banner,
  Button,
  Card,
  QueryView,
  Screen,
  ScreenFooter,
  ScrollPage,
} from '../../components/common';
import { EndingActions } from '../../components/followUps/EndingActions';
import { StepEditor } from '../../components/followUps/plans/StepEditor';
import { FormActions, TextField } from '../../components/forms';
import { useEditForm } from '../../hooks/common/useEditForm';
import { useKeptIfDeleted } from '../../hooks/common/useKeptIfDeleted';
import { useLeaveGuard } from '../../hooks/common/useLeaveGuard';
import { usePlan, useRetirePlan, useSavePlan, useStopPlan } from '../../hooks/followUps/usePlans';
import { useTemplates } from '../../hooks/followUps/useTemplates';
import { joinDetails } from '../../i18n/format';

const FIRST_STEP = { templateId: null, offset: '1', unit: 'month' };

function PlanForm({ plan, templates }) {
  const { t } = useTranslation();
  // A step may still use a template that has since been deleted.
  const forms = uniqBy(
    [...templates, ...(plan?.steps ?? [])].map(({ id, templateId, title }) => ({
      value: id ?? templateId,
      label: title,
    })),
    'value',
  );
  const describeStep = ({ templateId, offset, unit }) =>
    joinDetails(
      t(`followUps.plans.offsets.${unit}`, { count: Number(offset) }),
      forms.find(({ value }) => value === templateId)?.label,
    );
  const form = useEditForm({
    schema: planSchema,
    saved: plan,
    toValues: saved => ({
      title: saved?.title ?? '',
      startLabel: saved?.startLabel ?? t('followUps.plans.startDate'),
      steps: saved?.steps.map(({ title, ...step }) => step) ?? [FIRST_STEP],
    }),
    parts: {
      title: { label: t('followUps.templates.name') },
      startLabel: { label: t('followUps.plans.startLabel') },
      steps: {
        label: t('followUps.plans.steps'),
        show: steps => steps.map(describeStep).join('\n'),
      },
    },
  });
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'steps' });
  const leave = useLeaveGuard(form.hasChanges);
  const savePlan = useSavePlan(plan?.id);
  const endings = { stopping: useStopPlan(), retiring: useRetirePlan() };

  return (
    <>
      <ScrollPage>
        {plan && <Banner tone="primary" text={t('followUps.plans.editHint')} />}
        {forms.length === 0 && <Banner text={t('followUps.plans.needsForm')} />}
        <Card gap="md">
          <TextField form={form} name="title" label={t('followUps.templates.name')} />
          <TextField
            form={form}
            name="startLabel"
            label={t('followUps.plans.startLabel')}
            hint={t('followUps.plans.startLabelHint')}
          />
        </Card>
        {fields.map(({ id }, index) => (
          <StepEditor
            key={`${id} ${index}`}
            form={form}
            index={index}
            forms={forms}
            onRemove={fields.length > 1 ? () => remove(index) : undefined}
          />
        ))}
        <Button
          mode="outlined"
          icon="plus"
          label={t('followUps.plans.addStep')}
          disabled={fields.length >= STEP_LIMIT}
          onPress={() => append({ ...form.getValues(`steps.${fields.length - 1}`), offset: '' })}
        />
        {plan && (
          <EndingActions
            kind="plans"
            id={plan.id}
            title={plan.title}
            {...endings}
            onDeleted={leave}
          />
        )}
      </ScrollPage>
      <ScreenFooter>
        <FormActions
          form={form}
          hasLongForm
          label={t('common.save')}
          onPress={form.submitWith((values, patch) => savePlan(values, patch).then(() => leave()))}
        />
      </ScreenFooter>
    </>
  );
}

export function PlanEditorScreen({ route }) {
  const { t } = useTranslation();
  const planId = route.params?.planId;
  const query = useKeptIfDeleted(usePlan(planId));
  return (
    <Screen title={t(planId ? 'followUps.plans.edit' : 'followUps.plans.new')}>
      {query.isDeleted && (
        <Banner tone="danger" icon="alert-outline" text={t('common.deletedMeanwhile')} />
      )}
      <QueryView query={useTemplates()}>
        {templates =>
          planId ? (
            <QueryView query={query}>
              {plan => <PlanForm plan={plan} templates={templates} />}
            </QueryView>
          ) : (
            <PlanForm templates={templates} />
          )
        }
      </QueryView>
    </Screen>
  );
}
