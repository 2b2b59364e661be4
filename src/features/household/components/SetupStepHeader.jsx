import { useTranslation } from 'react-i18next';

import ScreenHeader from '../../../components/layout/ScreenHeader';
import StepIndicator from '../../../components/StepIndicator';

const STEP_COUNT = 2;

/** The header of Household Setup (`step` 1) and of the invitation that follows it (`step` 2). */
export default function SetupStepHeader({ step, onBack }) {
  const { t } = useTranslation();

  return (
    <ScreenHeader
      leading={onBack ? 'back' : 'none'}
      onBack={onBack}
      title={<StepIndicator step={step} stepCount={STEP_COUNT} segmentWidth={40} />}
      trailing={t('household.step', { step, stepCount: STEP_COUNT })}
    />
  );
}
