import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Button from '../../../components/Button';
import HeadlineCard from '../../../components/HeadlineCard';
import { spacing } from '../../../constants/theme';
import { MEETING_STEPS } from '../../../domain/meetings/meetings';
import { useFormat } from '../../../hooks/useFormat';
import { usePlan } from '../../../hooks/usePlan';
import {
  selectAgendaItems,
  selectLatestMeeting,
  selectMeetingDraft,
} from '../../../store/selectors/meetings';

const ITEM_GROUPS = [
  { types: ['unfunded', 'unbalanced'], countKey: 'together.hero.fundingCount' },
  { types: ['pastDue'], countKey: 'together.hero.paymentCount' },
  { types: ['staleBalance'], countKey: 'together.hero.balanceCount' },
  { types: ['staleAgreement', 'missingAgreement'], countKey: 'together.hero.agreementCount' },
];

/** "2 payments and 1 agreement". `items` must not be empty. */
function describeAgenda(items, t) {
  const phrases = ITEM_GROUPS.flatMap(({ types, countKey }) => {
    const count = items.filter(({ type }) => types.includes(type)).length;
    return count > 0 ? t(countKey, { count }) : [];
  });
  if (phrases.length === 1) return phrases[0];
  return t('together.hero.list', { leading: phrases.slice(0, -1).join(', '), last: phrases.at(-1) });
}

export default function MeetingHero() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const items = usePlan(selectAgendaItems);
  const draft = usePlan(selectMeetingDraft);
  const latestMeeting = usePlan(selectLatestMeeting);
  const hasItems = items.length > 0;

  function getCaption() {
    if (draft) {
      return t('together.hero.paused', { step: draft.stepIndex + 1, stepCount: MEETING_STEPS.length });
    }
    if (latestMeeting) return t('together.hero.lastHeld', { date: formatDate(latestMeeting.heldOn) });
    return t('together.hero.first');
  }

  return (
    <HeadlineCard
      caption={getCaption()}
      title={hasItems ? t('together.hero.title', { count: items.length }) : t('together.hero.clearTitle')}
      message={hasItems ? describeAgenda(items, t) : t('together.hero.clearMessage')}
    >
      <Button
        variant="onHero"
        label={draft ? t('meetings.resume') : t('meetings.start')}
        onPress={() => navigation.navigate('MoneyMeeting')}
        style={styles.button}
      />
    </HeadlineCard>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: spacing.md },
});
