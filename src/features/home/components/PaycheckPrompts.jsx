import { useNavigation } from '@react-navigation/native';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Scale from 'lucide-react-native/icons/scale';
import { useTranslation } from 'react-i18next';

import IconTile from '../../../components/IconTile';
import ListRow from '../../../components/lists/ListRow';
import RowGroup from '../../../components/lists/RowGroup';
import Avatar from '../../../components/members/Avatar';
import { size } from '../../../constants/theme';
import { useFormat } from '../../../hooks/useFormat';
import { useMemberName } from '../../../hooks/useMemberName';
import { usePlan } from '../../../hooks/usePlan';
import { useTheme } from '../../../hooks/useTheme';
import { selectPaycheckPrompts } from '../../../store/selectors/home';

// Further prompts appear as these are resolved.
const MAX_PROMPT_COUNT = 3;

const ICONS = { draft: PencilLine, unbalanced: Scale };

function PromptRow({ prompt }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAmount, formatDate, formatRelativeDays } = useFormat();
  const getMemberName = useMemberName();
  const today = usePlan((state) => state.today);
  const { type, paycheckId, earnerId, date, amount } = prompt;
  const name = getMemberName(earnerId);

  function getTitle() {
    if (type === 'draft') return t('home.prompts.draft');
    if (type === 'unbalanced') return t('home.prompts.unbalanced', { amount: formatAmount(amount) });
    if (date === today) return t('home.prompts.paydayToday', { name });
    return t('home.prompts.paydayPassed', { name, relativeDays: formatRelativeDays(date) });
  }

  return (
    <ListRow
      leading={type === 'payday' ? <Avatar memberId={earnerId} /> : <IconTile icon={ICONS[type]} />}
      title={getTitle()}
      titleColor="primaryText"
      subtitle={
        type === 'payday'
          ? t('home.prompts.expectedPay', { amount: formatAmount(amount) })
          : t('home.paycheckOf', { name, date: formatDate(date) })
      }
      hasChevron
      onPress={() => navigation.navigate('PaycheckPlanner', paycheckId ? { paycheckId } : { earnerId, date })}
    />
  );
}

/** One card for the paydays to record, the drafts to resume and the plans that no longer balance. */
export default function PaycheckPrompts() {
  const { colors } = useTheme();
  const prompts = usePlan(selectPaycheckPrompts);
  if (prompts.length === 0) return null;

  return (
    <RowGroup style={{ borderWidth: size.divider, borderColor: colors.primaryOutline }}>
      {prompts.slice(0, MAX_PROMPT_COUNT).map((prompt) => (
        <PromptRow key={prompt.id} prompt={prompt} />
      ))}
    </RowGroup>
  );
}
