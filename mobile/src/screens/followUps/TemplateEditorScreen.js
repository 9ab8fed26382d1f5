import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import { z } from 'zod';
import { READY_MADE_NAMES } from 'rules/followUps/starters.js';
import { QUESTION_LIMIT, templateSchema } from 'rules/schemas/templates.js';
import {
  Banner,
  Button,
  Card,
  Chip,
  ChipGroup,
  ChoiceChips,
  QueryView,
  Screen,
  ScreenFooter,
  ScrollPage,
  Text,
} from '../../components/common';
import { FormPreview } from '../../components/followUps/AnswerFields';
import { describeQuestions } from '../../components/followUps/editor/wording';
import { QuestionCard } from '../../components/followUps/editor/QuestionCard';
import { RestoredBanner } from '../../components/followUps/RestoredBanner';
import { FormActions, TextField } from '../../components/forms';
import { useEditForm } from '../../hooks/common/useEditForm';
import { useKeptIfDeleted } from '../../hooks/common/useKeptIfDeleted';
import { useLeaveGuard } from '../../hooks/common/useLeaveGuard';
import {
  attentionWithLevels,
  fromEditable,
  toEditable,
} from '../../hooks/followUps/editableQuestions';
import { useQuestionList } from '../../hooks/followUps/useQuestionList';
import { useSaveTemplate, useTemplate } from '../../hooks/followUps/useTemplates';
import { optionsFrom } from '../../i18n/format';

const editorSchema = z.preprocess(
  values => ({ ...values, questions: fromEditable(values.questions) }),
  templateSchema,
);

const toValues = template => ({
  id: template?.id ?? uuid(),
  title: template?.title ?? '',
  questions: template?.questions.map(toEditable) ?? [toEditable({ id: 'first' })],
});

function Questions({ form, list, isSaved }) {
  const { t } = useTranslation();
  const isFull = list.fields.length >= QUESTION_LIMIT;
  return (
    <>
      <Card>
        <TextField form={form} name="title" label={t('followUps.templates.name')} />
        {isSaved && (
          <Text variant="detail" color="muted">
            {t('followUps.editor.versionHint')}
          </Text>
        )}
      </Card>
      {list.fields.map(({ key }, index) => (
        <QuestionCard key={key} form={form} list={list} index={index} />
      ))}
      <Button
        mode="outlined"
        icon="plus"
        label={t('followUps.editor.add')}
        disabled={isFull}
        onPress={list.add}
      />
      {!isFull && (
        <ChipGroup>
          {READY_MADE_NAMES.map(name => (
            <Chip
              key={name}
              icon="plus"
              label={t(`followUps.editor.readyMade.${name}`)}
              onPress={() => list.addReadyMade(name)}
            />
          ))}
        </ChipGroup>
      )}
    </>
  );
}

function Preview({ values: { title, questions } }) {
  const { t } = useTranslation();
  const drafted = fromEditable(questions).map(question => ({
    ...question,
    text: question.text || t('followUps.editor.untitled'),
    options: [...new Set(question.options)].filter(Boolean),
  }));
  return (
    <>
      <Banner tone="primary" icon="cellphone" text={t('followUps.editor.previewHint')} />
      <Card title={title} gap="md">
        <FormPreview questions={drafted} />
      </Card>
    </>
  );
}

function TemplateForm({ template }) {
  const { t } = useTranslation();
  const form = useEditForm({
    schema: editorSchema,
    draftKey: `template:${template?.id ?? 'new'}`,
    saved: template,
    toValues,
    parts: {
      title: { label: t('followUps.templates.name') },
      questions: {
        label: t('followUps.editor.questions'),
        show: questions => describeQuestions(fromEditable(questions)),
      },
    },
  });
  const list = useQuestionList(form);
  const [view, setView] = useState('edit');
  const leave = useLeaveGuard(form.hasChanges, form.discardDraft);
  const saveTemplate = useSaveTemplate(template?.id);

  // A draft stored by 0.1.0 names its base by version, and its rules have no levels.
  const { base, getValues, setValue } = form;
  useEffect(() => {
    if (template && getValues('version') === template.version) base.current = toValues(template);
    getValues('questions').forEach((question, index) => {
      if (question.attention.level) return;
      setValue(`questions.${index}.attention`, attentionWithLevels(question, template?.questions));
    });
  }, [base, getValues, setValue, template]);

  const save = form.submitWith(async (values, patch) => {
    await saveTemplate(values, patch);
    form.discardDraft();
    leave();
  });

  function saveAndShowErrors() {
    setView('edit');
    save();
  }

  return (
    <>
      <ChoiceChips
        scrolls
        label={t('followUps.editor.view')}
        options={optionsFrom(['edit', 'preview'], 'followUps.editor.views')}
        value={view}
        onChange={setView}
      />
      <ScrollPage key={view}>
        <RestoredBanner form={form} />
        {view === 'edit' ? (
          <Questions form={form} list={list} isSaved={Boolean(template)} />
        ) : (
          <Preview values={form.getValues()} />
        )}
      </ScrollPage>
      <ScreenFooter>
        {list.refusal && <Banner tone="danger" icon="source-branch" text={list.refusal} />}
        <FormActions form={form} hasLongForm label={t('common.save')} onPress={saveAndShowErrors} />
      </ScreenFooter>
    </>
  );
}

export function TemplateEditorScreen({ route }) {
  const { t } = useTranslation();
  const templateId = route.params?.templateId;
  const query = useKeptIfDeleted(useTemplate(templateId));
  return (
    <Screen title={t(templateId ? 'followUps.templates.edit' : 'followUps.templates.new')}>
      {query.isDeleted && (
        <Banner tone="danger" icon="alert-outline" text={t('common.deletedMeanwhile')} />
      )}
      {templateId ? (
        <QueryView query={query}>{template => <TemplateForm template={template} />}</QueryView>
      ) : (
        <TemplateForm />
      )}
    </Screen>
  );
}
