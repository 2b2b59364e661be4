import MeetingDetailScreen from './screens/MeetingDetailScreen';
import MeetingHistoryScreen from './screens/MeetingHistoryScreen';
import MoneyMeetingScreen from './screens/MoneyMeetingScreen';
import NextMoveEditorScreen from './screens/NextMoveEditorScreen';

export const meetingsRoutes = [
  { name: 'MoneyMeeting', component: MoneyMeetingScreen, presentation: 'flow' },
  { name: 'MeetingHistory', component: MeetingHistoryScreen },
  { name: 'MeetingDetail', component: MeetingDetailScreen },
  { name: 'NextMoveEditor', component: NextMoveEditorScreen, presentation: 'sheet' },
];
