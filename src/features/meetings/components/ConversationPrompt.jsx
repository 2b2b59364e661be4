import MessageCircleHeart from 'lucide-react-native/icons/message-circle-heart';
import { useTranslation } from 'react-i18next';

import Banner from '../../../components/feedback/Banner';
import { usePlan } from '../../../hooks/usePlan';
import { selectPartner } from '../../../store/selectors/members';

export default function ConversationPrompt({ prompt }) {
  const { t } = useTranslation();
  const partner = usePlan(selectPartner);
  const title = partner ? t('meetings.flow.promptTitle') : t('meetings.flow.soloPromptTitle');

  return <Banner icon={MessageCircleHeart} title={title} message={prompt} />;
}
