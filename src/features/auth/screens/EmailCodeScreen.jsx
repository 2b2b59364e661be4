import { useState } from 'react';
import { Trans, useTranslation } from 'react-i18next';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import RefusalBanner from '../../../components/feedback/RefusalBanner';
import CodeInput from '../../../components/form/CodeInput';
import Screen from '../../../components/layout/Screen';
import ScreenHeader from '../../../components/layout/ScreenHeader';
import ScreenTitle from '../../../components/layout/ScreenTitle';
import { EMAIL_CODE_LENGTH, extractEmailCode } from '../../../domain/emailCode';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useSession } from '../../../hooks/useSession';
import { useToast } from '../../../hooks/useToast';
import { SUBMIT_BUTTON_CLEARANCE } from '../keyboardClearance';

export default function EmailCodeScreen({ route }) {
  const { email } = route.params;
  const { t } = useTranslation();
  const { showToast } = useToast();
  const requestEmailCode = useSession((state) => state.requestEmailCode);
  const verifyEmailCode = useSession((state) => state.verifyEmailCode);
  const [code, setCode] = useState('');
  const [fieldError, setFieldError] = useState();

  function changeCode(newCode) {
    setCode(newCode);
    setFieldError(undefined);
  }

  const verify = useAsyncAction(verifyEmailCode);
  const resend = useAsyncAction(async () => {
    verify.clearError();
    await requestEmailCode({ email });
    changeCode('');
    showToast(t('auth.code.resent'));
  });

  function submitCode(submittedCode) {
    resend.clearError();
    if (submittedCode.length === EMAIL_CODE_LENGTH) verify.run({ email, code: submittedCode });
    else setFieldError(t('auth.code.incomplete'));
  }

  return (
    <Screen header={<ScreenHeader />} bottomOffset={SUBMIT_BUTTON_CLEARANCE}>
      <ScreenTitle
        title={t('auth.code.title')}
        message={
          <Trans
            i18nKey="auth.code.message"
            components={{ email: <AppText variant="button">{email}</AppText> }}
          />
        }
      />
      <CodeInput
        autoFocus
        label={t('auth.code.label')}
        value={code}
        error={fieldError}
        normalizeText={extractEmailCode}
        onChangeText={changeCode}
        onComplete={submitCode}
      />
      <RefusalBanner error={verify.error ?? resend.error} keyPrefix="auth.errors" />
      <Button
        label={verify.error ? t('common.actions.retry') : t('common.actions.continue')}
        isLoading={verify.isRunning}
        onPress={() => submitCode(code)}
      />
      <Button
        variant="text"
        label={t('auth.code.resend')}
        isLoading={resend.isRunning}
        onPress={resend.run}
      />
    </Screen>
  );
}
