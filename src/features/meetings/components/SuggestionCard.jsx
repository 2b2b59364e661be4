import { useNavigation } from '@react-navigation/native';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useTranslation } from 'react-i18next';

import AppText from '../../../components/AppText';
import IconTile from '../../../components/IconTile';
import Section from '../../../components/layout/Section';
import ListRow from '../../../components/lists/ListRow';
import RowGroup from '../../../components/lists/RowGroup';
import { usePlan } from '../../../hooks/usePlan';
import { selectSuggestedTopic } from '../../../store/selectors/meetings';
import { useTopicText } from '../hooks/useTopicText';

export default function SuggestionCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const describeTopic = useTopicText();
  const topic = usePlan(selectSuggestedTopic);
  if (!topic) return null;

  const { nextMoveText, reason } = describeTopic(topic);
  return (
    <Section title={t('meetings.nextMoves.suggestion')}>
      <RowGroup variant="dashed">
        <ListRow
          leading={<IconTile icon={Lightbulb} />}
          title={<AppText variant="label">{nextMoveText}</AppText>}
          subtitle={reason}
          trailing={
            <AppText variant="footnoteStrong" color="primaryText">
              {t('common.actions.add')}
            </AppText>
          }
          onPress={() => navigation.navigate('NextMoveEditor', { text: nextMoveText, topicId: topic.id })}
        />
      </RowGroup>
    </Section>
  );
}
