import map from 'lodash/map';
import { useTranslation } from 'react-i18next';
import { useDiagnoses } from '../../hooks/diagnoses/useDiagnoses';
import { useTags } from '../../hooks/tags/useTags';
import { joinDetails } from '../../i18n/format';
import { Text } from '../common';
import { describeAudience } from './wording';

/** An audience in words, before the server has named its groups. */
export function AudienceLine({ audience }) {
  const { t } = useTranslation();
  const among = (query, ids = []) => query.data?.filter(({ id }) => ids.includes(id)) ?? [];
  const tags = useTags();
  const groupNames = {
    tags: map(among(tags, audience.ids), 'name'),
    diagnoses: among(useDiagnoses(), audience.ids),
    excludedTags: map(among(tags, audience.exclude?.tagIds), 'name'),
  };
  const picked = audience.type === 'list' && t('patients.count', { count: audience.ids.length });
  return <Text>{joinDetails(picked, describeAudience({ audience, groupNames }))}</Text>;
}
