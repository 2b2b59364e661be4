import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useTranslation } from 'react-i18next';

import IconTile from '../../../components/IconTile';
import Section from '../../../components/layout/Section';
import ListRow from '../../../components/lists/ListRow';
import RowGroup from '../../../components/lists/RowGroup';
import NextMoveRow from '../../../components/NextMoveRow';
import { usePlan } from '../../../hooks/usePlan';
import { selectCurrentNextMoves } from '../../../store/selectors/nextMoves';

export default function NextMoveList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nextMoves = usePlan(selectCurrentNextMoves);
  const openEditor = () => navigation.navigate('NextMoveEditor');

  return (
    <Section
      title={t('meetings.nextMoves.name')}
      action={{ label: t('common.actions.add'), onPress: openEditor }}
    >
      <RowGroup>
        {nextMoves.map((nextMove) => (
          <NextMoveRow key={nextMove.id} nextMove={nextMove} />
        ))}
        {nextMoves.length === 0 && (
          <ListRow
            leading={<IconTile icon={ListChecks} tone="neutral" />}
            title={t('together.nextMoves.emptyTitle')}
            subtitle={t('together.nextMoves.emptyMessage')}
            onPress={openEditor}
          />
        )}
      </RowGroup>
    </Section>
  );
}
