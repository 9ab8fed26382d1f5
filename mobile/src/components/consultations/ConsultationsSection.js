// In a patient's file: their thread as it stands, and its past episodes.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useInbox } from '../../hooks/consultations/useInbox';
import { useEpisodes } from '../../hooks/consultations/useThread';
import { dateOf, formatDate, joinDetails } from '../../i18n/format';
import { Card, EmptyState, Fact, Inset, PagedList, Text } from '../common';
import { ConsultationRow } from './ConsultationRow';

function EpisodeCard({ episode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { threadId, firstSeq: seq, opening, summary, startedAt, closedAt, closedByName } = episode;
  const dates = new Set([startedAt, closedAt].map(at => formatDate(dateOf(at))));
  return (
    <Card gap="xs" onPress={() => navigation.navigate('Thread', { threadId, seq })}>
      <Text variant="detail" color="muted">
        {joinDetails([...dates].join(' – '), t('consultations.closedBy', { name: closedByName }))}
      </Text>
      <Text numberOfLines={2}>{opening || t('images.picture')}</Text>
      {Boolean(summary) && <Fact label={t('consultations.summary')} value={summary} />}
    </Card>
  );
}

const renderEpisode = episode => <EpisodeCard episode={episode} />;

export function ConsultationsSection({ patient, header }) {
  const { t } = useTranslation();
  const thread = useInbox({ patientId: patient.id }).data?.[0];
  const episodes = useEpisodes(patient.id);
  const hint = patient.linkedPatientUserId ? 'startHint' : 'linkFirstHint';
  return (
    <PagedList
      query={episodes}
      header={
        <>
          {header}
          {thread && (
            <Inset>
              <ConsultationRow consultation={thread} />
              {episodes.data?.length > 0 && (
                <Text variant="heading" role="heading" aria-level={2}>
                  {t('consultations.pastEpisodes')}
                </Text>
              )}
            </Inset>
          )}
        </>
      }
      renderItem={renderEpisode}
      empty={
        thread ? null : (
          <EmptyState
            icon="message-text-outline"
            title={t('consultations.empty')}
            hint={t(`consultations.${hint}`)}
          />
        )
      }
    />
  );
}
