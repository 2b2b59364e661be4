import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import EmptyState from '../../../components/feedback/EmptyState';
import Screen from '../../../components/layout/Screen';
import ScreenHeader from '../../../components/layout/ScreenHeader';
import ScreenTitle from '../../../components/layout/ScreenTitle';
import ReorderList from '../../../components/lists/ReorderList';
import RowGroupItem from '../../../components/lists/RowGroupItem';
import { listHomeCards } from '../../../domain/home/homeCards';
import { moveItem } from '../../../domain/moveItem';
import { usePreferences } from '../../../hooks/usePreferences';
import { useProAccess } from '../../../hooks/useProAccess';
import CardSettingRow from '../components/cards/CardSettingRow';

/** Shows, hides and orders the Pro cards. Each change is saved at once, on this device only. */
export default function HomeCardsScreen({ navigation }) {
  const { t } = useTranslation();
  const { isFeatureLocked } = useProAccess();
  const storedCards = usePreferences((state) => state.homeCardSettings);
  const updatePreferences = usePreferences((state) => state.updatePreferences);
  const cards = listHomeCards(storedCards);
  const saveCards = (homeCardSettings) => updatePreferences({ homeCardSettings });

  if (isFeatureLocked('homeCards')) {
    return (
      <Screen header={<ScreenHeader />}>
        <EmptyState
          illustration="lock"
          title={t('home.cards.editor.title')}
          message={t('home.cards.editor.locked')}
          action={{
            label: t('progress.seePro'),
            onPress: () => navigation.navigate('Paywall', { feature: 'homeCards' }),
          }}
        />
      </Screen>
    );
  }

  function renderCard({ item, index }) {
    const setVisibility = (isVisible) =>
      saveCards(cards.map((card) => (card.key === item.key ? { ...card, isVisible } : card)));

    return (
      <RowGroupItem index={index} count={cards.length}>
        <CardSettingRow
          card={item}
          index={index}
          cardCount={cards.length}
          onChangeVisibility={setVisibility}
          onMove={(toIndex) => saveCards(moveItem(cards, index, toIndex))}
        />
      </RowGroupItem>
    );
  }

  return (
    <Screen
      header={<ScreenHeader />}
      footer={<Button label={t('common.actions.done')} onPress={() => navigation.goBack()} />}
    >
      <ScreenTitle title={t('home.cards.editor.title')} message={t('home.cards.editor.message')} />
      <ReorderList data={cards} renderItem={renderCard} onReorder={saveCards} />
      {storedCards && (
        <Button variant="text" label={t('home.cards.editor.reset')} onPress={() => saveCards(null)} />
      )}
    </Screen>
  );
}
