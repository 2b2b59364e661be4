/** Translation keys by an activity event's `subject`, then its `action`. */
export const EVENT_TITLE_KEYS = {
  debt: {
    added: 'together.activity.events.debt.added',
    edited: 'together.activity.events.debt.edited',
    archived: 'together.activity.events.debt.archived',
  },
  bucket: {
    added: 'together.activity.events.bucket.added',
    edited: 'together.activity.events.bucket.edited',
    archived: 'together.activity.events.bucket.archived',
  },
  balance: { updated: 'together.activity.events.balance.updated' },
  paycheck: {
    planned: 'together.activity.events.paycheck.planned',
    deleted: 'together.activity.events.paycheck.deleted',
  },
  rescue: { reordered: 'together.activity.events.rescue.reordered' },
  confirmation: {
    payment: 'together.activity.events.confirmation.payment',
    skip: 'together.activity.events.confirmation.skip',
    withdrawal: 'together.activity.events.confirmation.withdrawal',
    edit: 'together.activity.events.confirmation.edit',
    undo: 'together.activity.events.confirmation.undo',
    resolution: 'together.activity.events.confirmation.resolution',
  },
  obligation: {
    canceled: 'together.activity.events.obligation.canceled',
    corrected: 'together.activity.events.obligation.corrected',
  },
  agreement: {
    proposed: 'together.activity.events.agreement.proposed',
    accepted: 'together.activity.events.agreement.accepted',
    declined: 'together.activity.events.agreement.declined',
    withdrawn: 'together.activity.events.agreement.withdrawn',
  },
  question: {
    asked: 'together.activity.events.question.asked',
    answered: 'together.activity.events.question.answered',
  },
  nextMove: {
    added: 'together.activity.events.nextMove.added',
    completed: 'together.activity.events.nextMove.completed',
  },
  meeting: { saved: 'together.activity.events.meeting.saved' },
};
