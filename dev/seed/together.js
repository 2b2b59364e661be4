// Adds agreements and private questions to a `PlanBuilder`. `ageDays` backdates an action.
import { DAY_MS } from '../../functions/shared/durations';
import {
  buildProposalChanges,
  buildResponseChanges,
  getReviewDate,
} from '../../src/domain/agreements/agreementChanges';
import { buildShares, EVEN_SHARE } from '../../src/domain/agreements/shares';
import { addDays } from '../../src/domain/dates';
import { buildAnswerChanges, buildQuestionChanges } from '../../src/domain/questions/questionChanges';
import { createAnswerKey, encryptAnswer } from '../../src/features/questions/answerCrypto';
import { selectMembers } from '../../src/store/selectors/members';
import { createNodeCrypto } from '../../test/support/nodeCrypto';

const crypto = createNodeCrypto();

function getActionOptions(builder, { userId = builder.state.userId, ageDays = 0 }) {
  const time = builder.state.currentTime - ageDays * DAY_MS;
  return {
    changeOptions: { ...builder.changeOptions, today: addDays(builder.state.today, -ageDays) },
    overrides: ageDays > 0 ? { userId, time } : { userId },
    time,
  };
}

/** Returns the proposal's id. `firstShare` is the first member's percentage. */
export function addProposal(builder, { firstShare = EVEN_SHARE, ...options }) {
  const { changeOptions, overrides } = getActionOptions(builder, options);
  const terms = {
    borrowerId: null,
    splitMethod: firstShare === EVEN_SHARE ? 'even' : 'custom',
    shares: buildShares(selectMembers(builder.state), firstShare),
    reviewBy: getReviewDate(changeOptions.today),
    ...options,
  };
  return builder.applyChanges(buildProposalChanges(terms, changeOptions), overrides);
}

export function addResponse(builder, agreementId, { decision = 'accepted', ...options }) {
  const { changeOptions, overrides } = getActionOptions(builder, options);
  builder.applyChanges(buildResponseChanges(agreementId, decision, changeOptions), overrides);
}

/** The first member proposes `options`, and the second accepts on the same day. */
export function addAgreement(builder, options) {
  const [proposerId, partnerId] = builder.state.household.memberIds;
  const agreementId = addProposal(builder, { ...options, userId: proposerId });
  addResponse(builder, agreementId, { ageDays: options.ageDays, userId: partnerId });
}

/** Returns the question's id. */
export function addQuestion(
  builder,
  { id = builder.createId(), promptId, text = 'What next?', ...options } = {},
) {
  const { memberIds } = builder.state.household;
  const question = { promptId, text, memberIds, answerKey: createAnswerKey(crypto) };
  const { overrides } = getActionOptions(builder, options);
  return builder.applyChanges(buildQuestionChanges(question, { createId: () => id }), overrides);
}

export function addAnswer(builder, questionId, { text = 'A holiday', ...options }) {
  const { overrides, time } = getActionOptions(builder, options);
  const { records } = builder.state;
  const question = records.questions.find(({ id }) => id === questionId);
  const ciphertext = encryptAnswer(text, question.answerKey, crypto);

  // The store has no `answers` collection, but the builder needs one to apply the change.
  builder.setState({ records: { answers: [], ...records } });
  builder.applyChanges(
    buildAnswerChanges(question, { userId: overrides.userId, ciphertext, answeredAt: time }),
    overrides,
  );
}
