import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import Button from '../../../../components/Button';
import ScreenTitle from '../../../../components/layout/ScreenTitle';
import NextMoveRow from '../../../../components/NextMoveRow';
import { usePlan } from '../../../../hooks/usePlan';
import { selectPartner } from '../../../../store/selectors/members';
import SuggestionCard from '../SuggestionCard';
import StepLayout from './StepLayout';

export default function NextMovesStep({ flow }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const partner = usePlan(selectPartner);
  const title = partner ? t('meetings.nextMoves.title') : t('meetings.nextMoves.soloTitle');
  const hasNextMoves = flow.nextMoves.length > 0;
  const message = hasNextMoves ? t('meetings.nextMoves.message') : t('meetings.nextMoves.clearMessage');

  return (
    <StepLayout
      flow={flow}
      name={t('meetings.nextMoves.name')}
      intro={<ScreenTitle title={title} message={message} />}
      data={flow.nextMoves}
      renderRow={(nextMove) => <NextMoveRow nextMove={nextMove} />}
      prompt={t('meetings.nextMoves.prompt')}
      forwardLabel={t('meetings.nextMoves.next')}
    >
      <SuggestionCard />
      <Button
        variant="outline"
        icon={Plus}
        label={t('meetings.actions.addNextMove')}
        onPress={() => navigation.navigate('NextMoveEditor')}
      />
    </StepLayout>
  );
}
