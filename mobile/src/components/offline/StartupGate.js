// Shows the app once what the device has saved is read, and asks the user if some of it cannot be.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, space } from '../../config/theme';
import { useStartup } from '../../hooks/offline/useStartup';
import { confirm } from '../../services/feedback';
import { Banner, Button, Card, Icon, ScrollPage, Stack, Text } from '../common';
import { FeedbackHost } from '../common/FeedbackHost';

function UnreadableStorage({ unreadable, isBusy, retry, discard }) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const parts = unreadable.map(part => t(`offline.unreadable.parts.${part}`)).join('\n');

  async function askToDiscard() {
    const question = {
      title: t('offline.unreadable.discardTitle'),
      message: [parts, t('offline.unreadable.discardHint')].join('\n\n'),
      confirmLabel: t('common.discard'),
      isDangerous: true,
    };
    if (await confirm(question)) discard();
  }

  return (
    <View style={[styles.page, { paddingTop: top }]}>
      <ScrollPage contentContainerStyle={[styles.content, { paddingBottom: bottom + space.md }]}>
        <Stack gap="sm" style={styles.heading}>
          <Icon name="database-alert-outline" size={sizes.iconHero} color="onPrimary" />
          <Text variant="title" color="onPrimary" role="heading" isCentered>
            {t('offline.unreadable.title')}
          </Text>
        </Stack>
        <Card gap="smd">
          <Banner tone="danger" icon="alert-circle-outline" text={parts} />
          <Text color="muted">{t('offline.unreadable.hint')}</Text>
          <Button icon="refresh" label={t('common.retry')} isBusy={isBusy} onPress={retry} />
          <Button
            mode="text"
            isDangerous
            label={t('offline.unreadable.discard')}
            onPress={askToDiscard}
          />
        </Card>
      </ScrollPage>
      <FeedbackHost />
    </View>
  );
}

export function StartupGate({ children }) {
  const startup = useStartup();
  if (!startup.unreadable) return null;
  return startup.unreadable.length > 0 ? <UnreadableStorage {...startup} /> : children;
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.primary },
  content: { flexGrow: 1, justifyContent: 'center', gap: space.lg, padding: space.md },
  heading: { alignItems: 'center' },
});
