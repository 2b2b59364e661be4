import { useNavigation } from '@react-navigation/native';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';

import Button from '../../../../components/Button';
import IconTile from '../../../../components/IconTile';
import Section from '../../../../components/layout/Section';
import ListRow from '../../../../components/lists/ListRow';
import RowGroup from '../../../../components/lists/RowGroup';
import ProBadge from '../../../../components/pro/ProBadge';
import { listHomeCards } from '../../../../domain/home/homeCards';
import { usePlan } from '../../../../hooks/usePlan';
import { usePreferences } from '../../../../hooks/usePreferences';
import { useProAccess } from '../../../../hooks/useProAccess';
import { selectDebtTotals } from '../../../../store/selectors/debts';
import HomeCard from './HomeCard';
import LapsedCardLinks from './LapsedCardLinks';

function PaywallLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon={Sparkles} />}
        title={t('home.cards.locked.title')}
        subtitle={t('home.cards.locked.hint')}
        trailing={<ProBadge />}
        hasChevron
        onPress={() => navigation.navigate('Paywall', { feature: 'progress' })}
      />
    </RowGroup>
  );
}

/** The visible Pro cards in the user's order, or links without Pro. Every card is about debts. */
export default function ProCards() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isPro, hasLapsed } = useProAccess();
  const { highestBalance } = usePlan(selectDebtTotals);
  const storedCards = usePreferences((state) => state.homeCardSettings);
  if (highestBalance === 0) return null;
  if (hasLapsed) return <LapsedCardLinks />;
  if (!isPro) return <PaywallLink />;

  const visibleCards = listHomeCards(storedCards).filter((card) => card.isVisible);
  const openEditor = () => navigation.navigate('HomeCards');
  if (visibleCards.length === 0) {
    return <Button variant="text" icon={LayoutGrid} label={t('home.cards.choose')} onPress={openEditor} />;
  }

  return (
    <Section title={t('home.cards.section')} action={{ label: t('home.cards.edit'), onPress: openEditor }}>
      {visibleCards.map(({ key }) => (
        <HomeCard key={key} cardKey={key} />
      ))}
    </Section>
  );
}
