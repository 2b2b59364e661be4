import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../../../components/Button';
import ButtonRow from '../../../../components/ButtonRow';
import { usePlan } from '../../../../hooks/usePlan';
import { selectOpenNextMoves } from '../../../../store/selectors/nextMoves';
import { useTopicText } from '../../hooks/useTopicText';

/** The buttons of the agenda `item`: the optional `action` (`Button` props) that resolves it, and its next move. */
export default function ItemActions({ item, action }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const describeTopic = useTopicText();
  const nextMove = usePlan(selectOpenNextMoves).find(({ topicId }) => topicId === item.id);
  const { title, nextMoveText } = describeTopic(item);
  const editorParams = nextMove ? { nextMoveId: nextMove.id } : { text: nextMoveText, topicId: item.id };

  return (
    <ButtonRow>
      {action && <Button size="small" variant="secondary" accessibilityHint={title} {...action} />}
      <Button
        size="small"
        variant="outline"
        label={nextMove ? t('meetings.actions.editNextMove') : t('meetings.actions.addNextMove')}
        accessibilityHint={title}
        onPress={() => navigation.navigate('NextMoveEditor', editorParams)}
      />
    </ButtonRow>
  );
}
