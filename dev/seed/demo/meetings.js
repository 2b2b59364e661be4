import { addDays } from '../../../src/domain/dates';
import { addMeeting, addNextMove, completeNextMove } from '../meetings';

// `ageDays` counts back from today. An item's `dayOffset` and a next move's `dueInDays` count from its meeting.
const MEETINGS = [
  {
    ageDays: 65,
    items: [{ type: 'unfunded', name: 'Rent', amount: 320_00, dayOffset: 6, isResolved: true }],
    nextMoves: [{ text: 'Cancel the gym membership', assignee: 'sam', dueInDays: 5, isDone: true }],
  },
  {
    ageDays: 51,
    items: [{ type: 'pastDue', name: 'Car loan', amount: 310_00, dayOffset: -7, isResolved: true }],
    nextMoves: [{ text: 'Turn on autopay for the car loan', assignee: 'alex', dueInDays: 3, isDone: true }],
  },
  { ageDays: 37, items: [], nextMoves: [] },
  {
    ageDays: 23,
    items: [{ type: 'unfunded', name: 'Rent', amount: 180_00, dayOffset: 5, isResolved: false }],
    nextMoves: [{ text: 'Compare car insurance quotes', assignee: 'sam', dueInDays: 7, isDone: true }],
  },
  {
    ageDays: 9,
    items: [
      { type: 'pastDue', name: 'Student loan', amount: 115_00, dayOffset: -5, isResolved: true },
      { type: 'unfunded', name: 'Utilities', amount: 165_00, dayOffset: 10, isResolved: false },
    ],
    nextMoves: [
      { text: 'Ask Visa for a lower APR', assignee: 'alex', dueInDays: 12, topicId: 'lowerApr-visa' },
      { text: 'Check Store card balance', assignee: 'sam', dueInDays: 14, topicId: 'balance-store-card' },
    ],
  },
];

function setEveningTime(builder, date) {
  builder.setState({ today: date, currentTime: new Date(`${date}T19:30:00`).getTime() });
}

function addDemoNextMove(builder, couple, heldOn, { assignee, dueInDays, isDone, ...values }) {
  const dueDate = addDays(heldOn, dueInDays);
  builder.setUser(couple[assignee].id);
  setEveningTime(builder, heldOn);
  const nextMoveId = addNextMove(builder, { ...values, dueDate });
  if (isDone) {
    setEveningTime(builder, dueDate);
    completeNextMove(builder, nextMoveId);
  }
  return nextMoveId;
}

/** Adds five past meetings, the latest of which left two open next moves. */
export function addDemoMeetings(builder, couple) {
  const { userId, today, currentTime } = builder.state;

  for (const meeting of MEETINGS) {
    const heldOn = addDays(today, -meeting.ageDays);
    const items = meeting.items.map(({ dayOffset, ...item }) => ({
      ...item,
      id: builder.createId(),
      date: addDays(heldOn, dayOffset),
    }));
    const nextMoveIds = meeting.nextMoves.map((nextMove) =>
      addDemoNextMove(builder, couple, heldOn, nextMove),
    );
    setEveningTime(builder, heldOn);
    addMeeting(builder, { items, nextMoveIds });
  }
  builder.setState({ userId, today, currentTime });
}
