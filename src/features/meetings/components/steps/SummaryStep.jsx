import { useTranslation } from 'react-i18next';

import ScreenTitle from '../../../../components/layout/ScreenTitle';
import MeetingRecap from '../MeetingRecap';
import StepLayout from './StepLayout';

export default function SummaryStep({ flow }) {
  const { t } = useTranslation();

  return (
    <StepLayout
      flow={flow}
      name={t('meetings.summary.name')}
      intro={<ScreenTitle title={t('meetings.summary.title')} message={t('meetings.summary.message')} />}
      prompt={t('meetings.summary.prompt')}
      forwardLabel={t('meetings.summary.save')}
    >
      <MeetingRecap items={flow.items} nextMoves={flow.nextMoves} />
    </StepLayout>
  );
}
