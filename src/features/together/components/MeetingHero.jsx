import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import HeroCard from '../../../components/HeroCard';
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

  function getOverline() {
    if (draft)
      return t('together.hero.paused', { step: draft.stepIndex + 1, stepCount: MEETING_STEPS.length });
    if (latestMeeting) return t('together.hero.lastHeld', { date: formatDate(latestMeeting.heldOn) });
    return t('together.hero.first');
  }

  return (
    <HeroCard style={styles.card}>
      <AppText variant="footnote" color="onHeroSecondary">
        {getOverline()}
      </AppText>
      <AppText role="heading" variant="title" color="onHero" maxFontSizeMultiplier={1.5}>
        {hasItems ? t('together.hero.title', { count: items.length }) : t('together.hero.clearTitle')}
      </AppText>
      <AppText variant="bodySmall" color="onHeroSecondary">
        {hasItems ? describeAgenda(items, t) : t('together.hero.clearMessage')}
      </AppText>
      <Button
        variant="onHero"
        label={draft ? t('meetings.resume') : t('meetings.start')}
        onPress={() => navigation.navigate('MoneyMeeting')}
        style={styles.button}
      />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  button: { marginTop: spacing.md },
});
