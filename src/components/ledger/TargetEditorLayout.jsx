import { useTranslation } from 'react-i18next';

import Button from '../Button';
import Banner from '../feedback/Banner';
import ErrorBanner from '../feedback/ErrorBanner';
import Screen from '../layout/Screen';
import ScreenHeader from '../layout/ScreenHeader';

/**
 * The frame of the debt and bucket editors. `target` is the live summary, or `null` for a new one.
 * `saveAction` comes from `useAsyncAction`. A `limitMessage` disables saving and says why.
 */
export default function TargetEditorLayout({
  target,
  title,
  saveLabel,
  saveAction,
  limitMessage,
  isReadOnly = false,
  children,
}) {
  const { t } = useTranslation();

  const footer = !isReadOnly && (
    <>
      {limitMessage && <Banner tone="error" message={limitMessage} />}
      <ErrorBanner error={saveAction.error} />
      <Button
        label={saveLabel}
        disabled={Boolean(limitMessage)}
        isLoading={saveAction.isRunning}
        onPress={() => saveAction.run()}
      />
    </>
  );

  return (
    <Screen header={<ScreenHeader leading="close" title={title} />} footer={footer}>
      {target?.archived && <Banner message={t('targets.archive.editorNotice')} />}
      {children}
    </Screen>
  );
}
