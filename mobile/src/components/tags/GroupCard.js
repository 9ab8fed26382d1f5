import { useTranslation } from 'react-i18next';
import { Card, Icon, IconButton, ListItem, QueryView, Row, Text } from '../common';

/** The studio's tags or its diagnoses, each with buttons to edit and delete it. */
export function GroupCard({ title, query, icon, empty, onEdit, deletion, children }) {
  const { t } = useTranslation();
  const renderGroup = group => (
    <ListItem
      key={group.id}
      title={group.name}
      detail={group.code}
      left={<Icon name={icon} color={group.color ?? 'primary'} />}
      right={
        <Row gap="xxs">
          <IconButton
            label={t('tags.editNamed', { name: group.name })}
            icon="pencil-outline"
            onPress={() => onEdit(group)}
          />
          <IconButton
            label={t('tags.deleteNamed', { name: group.name })}
            icon={group.id === deletion.busyId ? 'timer-sand' : 'trash-can-outline'}
            color="danger"
            aria-busy={group.id === deletion.busyId}
            disabled={group.id === deletion.busyId}
            onPress={() => deletion.run(group)}
          />
        </Row>
      }
    />
  );
  return (
    <Card title={title} gap="sm">
      <QueryView query={query} rows={2}>
        {groups =>
          groups.length > 0 ? groups.map(renderGroup) : <Text color="muted">{empty}</Text>
        }
      </QueryView>
      {children}
    </Card>
  );
}
