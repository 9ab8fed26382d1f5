import { useTranslation } from 'react-i18next';
import { Button, Card, EmptyState, PagedList, Screen, Text } from '../../components/common';
import { useTemplates } from '../../hooks/followUps/useTemplates';

export function TemplatesScreen({ navigation }) {
  const { t } = useTranslation();
  const renderTemplate = ({ id, title, questions }) => (
    <Card gap="xxs" onPress={() => navigation.navigate('EditTemplate', { templateId: id })}>
      <Text variant="strong">{title}</Text>
      <Text variant="detail" color="muted">
        {t('followUps.templates.questionCount', { count: questions.length })}
      </Text>
    </Card>
  );
  return (
    <Screen
      title={t('followUps.templates.title')}
      footer={
        <Button
          icon="plus"
          label={t('followUps.templates.new')}
          onPress={() => navigation.navigate('NewTemplate')}
        />
      }
    >
      <PagedList
        query={useTemplates()}
        renderItem={renderTemplate}
        empty={
          <EmptyState
            icon="clipboard-edit-outline"
            title={t('followUps.templates.empty')}
            hint={t('followUps.templates.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
