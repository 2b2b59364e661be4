import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import Banner from './Banner';

/** Explains one result of `selectSyncNotices`. */
export default function SyncBanner({ notice: { id, tone, count }, onPress }) {
  const { t } = useTranslation();

  return (
    <Banner
      tone={tone}
      icon={tone === 'neutral' ? CloudOff : undefined}
      title={t(`sync.notices.${id}.title`, { count })}
      message={t(`sync.notices.${id}.message`)}
      onPress={onPress}
    />
  );
}
