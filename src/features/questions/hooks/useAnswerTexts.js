import { useEffect, useState } from 'react';

import { usePlan } from '../../../hooks/usePlan';
import { selectUserId } from '../../../store/selectors/members';
import { decryptAnswer } from '../answerCrypto';

/**
 * Fetches the user's answer to `question`, and the partner's too once it is revealed. Returns
 * `{ textsByMemberId, error, retryFetch }`. `textsByMemberId` is `null` until all of them have loaded; the text of
 * a deleted account is `null`. It fetches again when the question changes or the connection returns, so being
 * offline is not an `error`.
 */
export function useAnswerTexts({ id, answerKey, partnerId, status, updatedAt }) {
  const userId = usePlan(selectUserId);
  const fetchAnswer = usePlan((state) => state.fetchAnswer);
  const isOnline = usePlan((state) => state.syncState.isOnline);
  const [textsByMemberId, setTextsByMemberId] = useState(null);
  const [error, setError] = useState(null);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    const memberIds = status === 'revealed' ? [userId, partnerId] : [userId];

    async function fetchEntry(memberId) {
      const answer = await fetchAnswer(id, memberId);
      return [memberId, answer && decryptAnswer(answer.ciphertext, answerKey)];
    }

    Promise.all(memberIds.map(fetchEntry)).then(
      (entries) => isCurrent && setTextsByMemberId(Object.fromEntries(entries)),
      (fetchError) => isCurrent && isOnline && setError(fetchError),
    );
    return () => {
      isCurrent = false;
    };
  }, [fetchAnswer, id, answerKey, userId, partnerId, status, updatedAt, isOnline, retryCount]);

  function retryFetch() {
    setError(null);
    setRetryCount(retryCount + 1);
  }

  return { textsByMemberId, error: textsByMemberId ? null : error, retryFetch };
}
