import { useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useTranslation } from 'react-i18next';

import IconTile from '../../../components/IconTile';
import LedgerRow from '../../../components/ledger/LedgerRow';
import { getLocalDate } from '../../../domain/localTime';
import { useFormat } from '../../../hooks/useFormat';
import { useMemberName } from '../../../hooks/useMemberName';
import { useQuestionText } from '../../../hooks/useQuestionText';

const TILES_BY_STATUS = {
  yourTurn: { icon: PencilLine, tone: 'info' },
  waiting: { icon: Hourglass, tone: 'neutral' },
  revealed: { icon: MessagesSquare, tone: 'success' },
};

export default function QuestionRow({ question }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const getMemberName = useMemberName();
  const getQuestionText = useQuestionText();
  const formatDay = (time) => formatDate(getLocalDate(time));

  function getSubtitle() {
    const name = getMemberName(question.partnerId);
    if (question.isUnread) return t('questions.list.unread');
    if (question.status === 'revealed') {
      return t('questions.list.revealedOn', { date: formatDay(question.revealedAt) });
    }
    if (question.hasPartnerAnswered) return t('questions.list.partnerAnswered', { name });
    if (question.hasUserAnswered) return t('questions.list.waitingFor', { name });
    return t('questions.list.askedOn', {
      name: getMemberName(question.createdBy),
      date: formatDay(question.createdAt),
    });
  }

  return (
    <LedgerRow
      title={getQuestionText(question)}
      subtitle={getSubtitle()}
      subtitleColor={question.status === 'yourTurn' || question.isUnread ? 'primaryText' : 'textSecondary'}
      leading={<IconTile {...TILES_BY_STATUS[question.status]} />}
      isPending={question.isPending}
      hasChevron
      onPress={() => navigation.navigate('Question', { questionId: question.id })}
    />
  );
}
