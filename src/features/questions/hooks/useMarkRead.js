import { useEffect } from 'react';

import { buildMarkReadChanges } from '../../../domain/questions/questionChanges';
import { usePlan } from '../../../hooks/usePlan';
import { useServices } from '../../../hooks/useServices';
import { selectUserId } from '../../../store/selectors/members';
import { selectReadQuestionIds } from '../../../store/selectors/questions';

/** Marks an unread question as read once `areAnswersShown`. If the save fails, it stays unread. */
export function useMarkRead({ id, isUnread }, areAnswersShown) {
  const { crashReports } = useServices();
  const saveChanges = usePlan((state) => state.saveChanges);
  const userId = usePlan(selectUserId);
  const readQuestionIds = usePlan(selectReadQuestionIds);

  useEffect(() => {
    if (!isUnread || !areAnswersShown) return;
    saveChanges(buildMarkReadChanges(id, { userId, readQuestionIds })).catch(crashReports.reportError);
  }, [id, isUnread, areAnswersShown, userId, readQuestionIds, saveChanges, crashReports]);
}
