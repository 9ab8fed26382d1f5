import intersectionBy from 'lodash/intersectionBy';
import { useTranslation } from 'react-i18next';
import { ALARM_KIND_NAMES, ALARM_KINDS } from 'rules/alarms/kinds.js';
import { matchKey } from 'rules/text.js';
import { useMe } from '../../hooks/accounts/useAccount';
import { useSwitchAlarmKind } from '../../hooks/consultations/useInboxSettings';
import { joinNames } from '../../i18n/format';
import { confirm } from '../../services/feedback';
import { Banner, Card, ListItem, Pill, Text } from '../common';
import { SwitchRow } from '../forms';

// Older studios were given these as their own phrases, so their owners may not know of them.
const STARTER_PHRASES = {
  chestPain: ['胸痛', 'chest pain'],
  fainting: ['晕倒', 'fainted'],
  stroke: ['口齿不清', 'slurred speech'],
  bleeding: ['黑便', 'black stool'],
};

function Kind({ kind, isOn, phrases, canSwitch }) {
  const { t, i18n } = useTranslation(undefined, { keyPrefix: 'alarms.kinds' });
  const switching = useSwitchAlarmKind();
  const name = ALARM_KIND_NAMES[kind][i18n.language];
  const examples = ALARM_KIND_NAMES[kind].examples[i18n.language];
  const detail = isOn ? examples : t('isOff');
  const own = intersectionBy(phrases, STARTER_PHRASES[kind] ?? [], matchKey);
  const stillRaised = own.length > 0 && t('stillRaised', { phrases: joinNames(own) });

  async function switchTo(wanted) {
    const warning = {
      title: t('turnOffTitle', { name }),
      message: [t('turnOffHint', { examples }), stillRaised].filter(Boolean).join('\n\n'),
      confirmLabel: t('turnOff'),
      isDangerous: true,
    };
    if (wanted || (await confirm(warning))) switching.run({ kind, isOn: wanted });
  }

  return (
    <>
      {canSwitch ? (
        <SwitchRow
          label={name}
          detail={detail}
          value={isOn}
          disabled={switching.isPending}
          onChange={switchTo}
        />
      ) : (
        <ListItem
          title={name}
          detail={detail}
          right={<Pill tone={isOn ? 'primary' : 'muted'} label={t(isOn ? 'on' : 'off')} />}
        />
      )}
      {!isOn && stillRaised && <Banner text={stillRaised} />}
    </>
  );
}

export function AlarmKindsCard({ kindsOff, phrases }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'alarms.kinds' });
  const isOwner = useMe().role === 'owner';
  return (
    <Card title={t('title')}>
      <Text variant="detail" color="muted">
        {t('hint')}
      </Text>
      {ALARM_KINDS.map(kind => (
        <Kind
          key={kind}
          kind={kind}
          isOn={!kindsOff.includes(kind)}
          phrases={phrases}
          canSwitch={isOwner}
        />
      ))}
      {!isOwner && (
        <Text variant="detail" color="muted">
          {t('ownerOnly')}
        </Text>
      )}
    </Card>
  );
}
