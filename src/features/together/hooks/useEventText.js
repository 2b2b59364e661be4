import { useTranslation } from 'react-i18next';

import { getLocalTime } from '../../../domain/localTime';
import { useFormat } from '../../../hooks/useFormat';
import { useMemberName } from '../../../hooks/useMemberName';
import { usePlan } from '../../../hooks/usePlan';
import { useQuestionText } from '../../../hooks/useQuestionText';
import { selectTargetRecordsById } from '../../../store/selectors/activity';
import { EVENT_TITLE_KEYS } from '../eventTitles';

/** Returns `describeEvent(event)`, which gives an activity event's `{ title, subtitle, timeText }`. */
export function useEventText() {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormat();
  const getMemberName = useMemberName();
  const getQuestionText = useQuestionText();
  const targetsById = usePlan(selectTargetRecordsById);

  function getSubtitle({ subject, record }) {
    switch (subject) {
      case 'debt':
      case 'bucket':
        return record.name;
      case 'paycheck':
        return t('together.activity.paycheckDate', { date: formatDate(record.date) });
      case 'question':
        return getQuestionText(record);
      case 'nextMove':
        return record.text;
      default:
        return targetsById.get(record.targetId ?? record.debtId)?.name;
    }
  }

  return function describeEvent(event) {
    return {
      title: t(EVENT_TITLE_KEYS[event.subject][event.action], { name: getMemberName(event.memberId) }),
      subtitle: getSubtitle(event),
      timeText: formatTime(getLocalTime(event.time)),
    };
  };
}
