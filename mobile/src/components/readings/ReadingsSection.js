import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../config/theme';
import { useReadings } from '../../hooks/readings/useReadings';
import { Button, EmptyState, PagedList, ScreenFooter } from '../common';
import { ReadingCard } from './ReadingCard';
import { TrendCard } from './TrendCard';

const renderReading = reading => <ReadingCard reading={reading} />;

export function ReadingsSection({ patient, section: kind, header }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useReadings(patient.id, kind);
  const latest = query.data?.[0];
  return (
    <>
      <PagedList
        query={query}
        header={
          <>
            {header}
            {latest && (
              <View style={styles.trend}>
                <TrendCard latest={latest} />
              </View>
            )}
          </>
        }
        renderItem={renderReading}
        empty={
          <EmptyState
            icon="chart-line"
            title={t('readings.empty')}
            hint={t('readings.emptyHint')}
          />
        }
      />
      <ScreenFooter>
        <Button
          icon="plus"
          label={t('readings.add')}
          onPress={() => navigation.navigate('AddReading', { patientId: patient.id, kind })}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  trend: { paddingHorizontal: space.md, paddingBottom: space.sm },
});
