// Ready-made forms and a plan, to read and to copy into the studio.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  STARTER_NAMES,
  STARTER_PLAN_FORM,
  starterForm,
  starterPlan,
} from 'rules/followUps/starters.js';
import {
  Banner,
  Button,
  Card,
  ChoiceChips,
  Pill,
  Row,
  Screen,
  ScrollPage,
  Sheet,
  Text,
} from '../../components/common';
import { FormPreview } from '../../components/followUps/AnswerFields';
import { AttentionRules } from '../../components/followUps/AttentionRules';
import { describeTemplate } from '../../i18n/followUps';
import { PlanSteps } from '../../components/followUps/plans/PlanCard';
import { usePlans } from '../../hooks/followUps/usePlans';
import { useCopyStarter, useTemplates } from '../../hooks/followUps/useTemplates';
import { LANGUAGES } from '../../i18n';
import { joinDetails } from '../../i18n/format';

function CopyButton({ request }) {
  const { t } = useTranslation();
  const { copy, isPending } = useCopyStarter(request);
  return <Button grows label={t('followUps.starters.copy')} isBusy={isPending} onPress={copy} />;
}

function StarterCard({ title, request, isCopied, onPreview, children }) {
  const { t } = useTranslation();
  return (
    <Card role="group" aria-label={title}>
      <Text variant="strong">{title}</Text>
      {children}
      <Row wraps>
        {onPreview && (
          <Button
            grows
            mode="outlined"
            label={t('followUps.editor.views.preview')}
            onPress={onPreview}
          />
        )}
        {isCopied ? (
          <Pill tone="primary" icon="check" label={t('followUps.starters.copied')} />
        ) : (
          <CopyButton key={request.language} request={request} />
        )}
      </Row>
    </Card>
  );
}

export function StarterFormsScreen() {
  const { t, i18n } = useTranslation();
  const [language, setLanguage] = useState(i18n.language);
  const [previewed, setPreviewed] = useState(null);
  const templates = useTemplates().data;
  const plans = usePlans().data;
  const has = (items, { title }) => items?.some(item => item.title === title);
  const plan = starterPlan(null, language);
  const { title: formTitle } = starterForm(STARTER_PLAN_FORM, language);

  return (
    <Screen title={t('followUps.starters.title')}>
      <ScrollPage>
        <Banner icon="alert-outline" text={t('followUps.starters.warning')} />
        <ChoiceChips
          label={t('followUps.starters.language')}
          options={LANGUAGES}
          value={language}
          onChange={setLanguage}
        />
        {STARTER_NAMES.map(name => {
          const form = starterForm(name, language);
          return (
            <StarterCard
              key={name}
              title={form.title}
              request={{ name, language }}
              isCopied={has(templates, form)}
              onPreview={() => setPreviewed(form)}
            >
              <Text variant="detail" color="muted">
                {joinDetails(describeTemplate(form), t(`followUps.starters.about.${name}`))}
              </Text>
            </StarterCard>
          );
        })}
        <StarterCard title={plan.title} request={{ language }} isCopied={has(plans, plan)}>
          <PlanSteps
            plan={{ ...plan, steps: plan.steps.map(step => ({ ...step, title: formTitle })) }}
          />
        </StarterCard>
      </ScrollPage>
      {previewed && (
        <Sheet title={previewed.title} onClose={() => setPreviewed(null)}>
          <FormPreview questions={previewed.questions} />
          <AttentionRules questions={previewed.questions} />
        </Sheet>
      )}
    </Screen>
  );
}
