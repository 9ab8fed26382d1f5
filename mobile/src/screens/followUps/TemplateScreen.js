// One template: how it has been answered, and the ways to edit, send, export and end it.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ChoiceChips,
  LinkButton,
  QueryView,
  Row,
  Screen,
  ScreenFooter,
  ScrollPage,
} from '../../components/common';
import { describeTemplate } from '../../i18n/followUps';
import { AttentionRules } from '../../components/followUps/AttentionRules';
import { EndingActions } from '../../components/followUps/EndingActions';
import { Report } from '../../components/followUps/Report';
import { StarterUpdateOffer } from '../../components/followUps/StarterUpdate';
import {
  useExportAnswers,
  useReport,
  useRetireTemplate,
  useStopTemplate,
  useTemplate,
} from '../../hooks/followUps/useTemplates';

const PERIODS = [30, 90, 365];

function Overview({ template, navigation }) {
  const { t } = useTranslation();
  const { id: templateId, title } = template;
  const [days, setDays] = useState(null);
  const exporting = useExportAnswers(template);
  const endings = { stopping: useStopTemplate(), retiring: useRetireTemplate() };
  return (
    <>
      <ChoiceChips
        scrolls
        label={t('followUps.report.period')}
        options={[
          { value: null, label: t('followUps.report.allTime') },
          ...PERIODS.map(count => ({
            value: count,
            label: t('followUps.report.lastDays', { count }),
          })),
        ]}
        value={days}
        onChange={setDays}
      />
      <ScrollPage>
        {template.hasStarterUpdate && <StarterUpdateOffer template={template} />}
        <QueryView query={useReport(templateId, days)}>
          {report => <Report report={report} />}
        </QueryView>
        <AttentionRules questions={template.questions} />
        <EndingActions
          kind="templates"
          id={templateId}
          title={title}
          {...endings}
          onDeleted={navigation.goBack}
        />
      </ScrollPage>
      <ScreenFooter>
        <Row wraps>
          <Button
            grows
            mode="outlined"
            icon="tray-arrow-down"
            label={t('followUps.report.export')}
            isBusy={exporting.isPending}
            onPress={() => exporting.run(days)}
          />
          <LinkButton grows label={t('followUps.send')} to="SendFollowUp" params={{ templateId }} />
        </Row>
      </ScreenFooter>
    </>
  );
}

export function TemplateScreen({
  navigation,
  route: {
    params: { templateId },
  },
}) {
  const { t } = useTranslation();
  const query = useTemplate(templateId);
  const edit = {
    label: t('followUps.templates.edit'),
    icon: 'pencil-outline',
    onPress: () => navigation.navigate('EditTemplate', { templateId }),
  };
  return (
    <Screen
      title={query.data?.title ?? t('followUps.template')}
      subtitle={query.data && describeTemplate(query.data)}
      actions={[query.data && edit]}
    >
      <QueryView query={query}>
        {template => <Overview template={template} navigation={navigation} />}
      </QueryView>
    </Screen>
  );
}
