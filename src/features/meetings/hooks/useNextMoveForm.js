import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { getDefaultDueDate } from '../../../domain/meetings/nextMoves';
import { usePlan } from '../../../hooks/usePlan';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { selectMembers, selectUserId } from '../../../store/selectors/members';

/** Returns the form of `nextMove`. If that is `null`, it starts with `initialText`, the user and a week's time. */
export function useNextMoveForm(nextMove, initialText = '') {
  const { t } = useTranslation();
  const userId = usePlan(selectUserId);
  const today = usePlan((state) => state.today);
  // A former partner is not a member, so their next move defaults to the user.
  const assignee = usePlan(selectMembers).find(({ id }) => id === nextMove?.assigneeId);

  return useSchemaForm(
    (fields) =>
      z.object({
        text: fields.note({ emptyMessage: t('meetings.editor.textEmpty') }),
        assigneeId: z.string(),
        dueDate: fields.date(),
      }),
    {
      text: nextMove?.text ?? initialText,
      assigneeId: assignee?.id ?? userId,
      dueDate: nextMove?.dueDate ?? getDefaultDueDate(today),
    },
  );
}
