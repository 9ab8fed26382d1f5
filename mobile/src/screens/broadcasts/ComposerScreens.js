// The composer's four screens. Each keeps a draft of its own, so none overwrites another.
import pick from 'lodash/pick';
import { useTranslation } from 'react-i18next';
import { startingAudience } from '../../components/audiences/AudienceField';
import { Composer } from '../../components/broadcasts/Composer';
import { QueryPlaceholder, Screen } from '../../components/common';
import { useBroadcast } from '../../hooks/broadcasts/useBroadcasts';

const BLANK = { text: '', imageUrl: null, asksConfirmation: false, schedule: null };

export function NewBroadcastScreen({ route }) {
  const { t } = useTranslation();
  const patientId = route.params?.patientId;
  const draftKey = patientId ? `notice:${patientId}` : 'broadcast';
  return (
    <Composer
      key={draftKey}
      title={t('broadcasts.new')}
      draftKey={draftKey}
      toValues={() => ({ ...BLANK, audience: startingAudience(patientId) })}
    />
  );
}

/** A composer that begins with an existing broadcast's words, and whatever `startFrom` adds. */
const composerFrom = (purpose, startFrom) =>
  function ComposerScreen({ route: { params } }) {
    const { t } = useTranslation();
    const query = useBroadcast(params.broadcastId);
    const title = t(`broadcasts.composerTitles.${purpose}`);
    if (!query.data) {
      return (
        <Screen title={title}>
          <QueryPlaceholder query={query} />
        </Screen>
      );
    }
    return (
      <Composer
        title={title}
        draftKey={`broadcast:${purpose}:${params.broadcastId}`}
        saved={purpose === 'edit' ? query.data : undefined}
        toValues={(broadcast = query.data) => ({
          ...BLANK,
          ...pick(broadcast, Object.keys(BLANK)),
          ...startFrom(broadcast),
        })}
      />
    );
  };

export const CopyBroadcastScreen = composerFrom('copy', ({ audience }) => ({ audience }));

export const CorrectBroadcastScreen = composerFrom('correct', ({ id }) => ({ correctsId: id }));

export const EditBroadcastScreen = composerFrom('edit', ({ audience, localSendAt }) => ({
  audience,
  schedule: localSendAt && { date: localSendAt.slice(0, 10), time: localSendAt.slice(11) },
}));
