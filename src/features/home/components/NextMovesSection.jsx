import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Section from '../../../components/layout/Section';
import RowGroup from '../../../components/lists/RowGroup';
import NextMoveRow from '../../../components/NextMoveRow';
import { usePlan } from '../../../hooks/usePlan';
import { selectCurrentNextMoves } from '../../../store/selectors/nextMoves';

const PREVIEW_COUNT = 3;

export default function NextMovesSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nextMoves = usePlan(selectCurrentNextMoves);
  if (nextMoves.length === 0) return null;

  const remainingCount = nextMoves.length - PREVIEW_COUNT;
  const action = remainingCount > 0 && {
    label: t('home.seeMore', { count: remainingCount }),
    onPress: () => navigation.navigate('Together'),
  };

  return (
    <Section title={t('home.nextMoves')} action={action}>
      <RowGroup>
        {nextMoves.slice(0, PREVIEW_COUNT).map((nextMove) => (
          <NextMoveRow key={nextMove.id} nextMove={nextMove} />
        ))}
      </RowGroup>
    </Section>
  );
}
