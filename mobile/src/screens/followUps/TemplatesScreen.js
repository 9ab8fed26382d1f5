// The studio's forms, its plans, and which of them follow a tag or diagnosis.
import { useTranslation } from 'react-i18next';
import {
  Card,
  ChoiceChips,
  EmptyState,
  LinkButton,
  PagedList,
  Row,
  Screen,
  Text,
} from '../../components/common';
import { PlanCard } from '../../components/followUps/plans/PlanCard';
import { RuleCard } from '../../components/followUps/plans/RuleCard';
import { StarterUpdatePill } from '../../components/followUps/StarterUpdate';
import { useEnrolmentRules, usePlans } from '../../hooks/followUps/usePlans';
import { useTemplates } from '../../hooks/followUps/useTemplates';
import { describeTemplate } from '../../i18n/followUps';

const SHELVES = {
  templates: {
    useItems: useTemplates,
    icon: 'clipboard-edit-outline',
    newScreen: 'NewTemplate',
    render: (template, navigation) => (
      <Card gap="xxs" onPress={() => navigation.navigate('Template', { templateId: template.id })}>
        <Text variant="strong">{template.title}</Text>
        <Text variant="detail" color="muted">
          {describeTemplate(template)}
        </Text>
        {template.hasStarterUpdate && <StarterUpdatePill />}
      </Card>
    ),
  },
  plans: {
    useItems: usePlans,
    icon: 'calendar-multiple',
    newScreen: 'NewPlan',
    render: (plan, navigation) => (
      <PlanCard plan={plan} onPress={() => navigation.navigate('EditPlan', { planId: plan.id })} />
    ),
  },
  rules: {
    useItems: useEnrolmentRules,
    icon: 'account-sync-outline',
    newScreen: 'SendFollowUp',
    render: rule => <RuleCard key={rule.id} rule={rule} />,
  },
};

function ShelfList({ name, navigation }) {
  const { t } = useTranslation();
  const { useItems, icon, render } = SHELVES[name];
  return (
    <PagedList
      query={useItems()}
      renderItem={item => render(item, navigation)}
      empty={
        <EmptyState
          icon={icon}
          title={t(`followUps.${name}.empty`)}
          hint={t(`followUps.${name}.emptyHint`)}
        />
      }
    />
  );
}

export function TemplatesScreen({ navigation, route }) {
  const { t } = useTranslation();
  const names = Object.keys(SHELVES);
  const shelf = names.includes(route.params?.shelf) ? route.params.shelf : 'templates';
  const footer = (
    <Row wraps>
      {shelf !== 'rules' && (
        <LinkButton grows mode="outlined" label={t('followUps.starters.title')} to="StarterForms" />
      )}
      <LinkButton
        grows
        icon="plus"
        label={t(`followUps.${shelf}.new`)}
        to={SHELVES[shelf].newScreen}
      />
    </Row>
  );
  return (
    <Screen title={t('followUps.templates.title')} footer={footer}>
      <ChoiceChips
        scrolls
        label={t('followUps.templates.title')}
        options={names.map(value => ({ value, label: t(`followUps.${value}.shelf`) }))}
        value={shelf}
        onChange={picked => navigation.setParams({ shelf: picked })}
      />
      <ShelfList key={shelf} name={shelf} navigation={navigation} />
    </Screen>
  );
}
