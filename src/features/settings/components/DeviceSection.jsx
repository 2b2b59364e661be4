import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useTranslation } from 'react-i18next';

import Section from '../../../components/layout/Section';
import RowGroup from '../../../components/lists/RowGroup';
import { LANGUAGES } from '../../../i18n';
import AppLockRow from './AppLockRow';
import PreferenceRow from './PreferenceRow';

// Not translated, so that users find their language whichever one is active.
const LANGUAGE_NAMES = { en: 'English', es: 'Español', fr: 'Français' };

export default function DeviceSection() {
  const { t } = useTranslation();

  const appearanceOptions = [
    { value: 'system', label: t('settings.appearance.system'), hint: t('settings.appearance.systemHint') },
    { value: 'light', label: t('settings.appearance.light') },
    { value: 'dark', label: t('settings.appearance.dark') },
  ];
  const languageOptions = [
    { value: null, label: t('settings.language.system'), hint: t('settings.language.systemHint') },
    ...LANGUAGES.map((language) => ({ value: language, label: LANGUAGE_NAMES[language] })),
  ];

  return (
    <Section title={t('settings.device.title')}>
      <RowGroup>
        <AppLockRow />
        <PreferenceRow
          preferenceKey="appearance"
          icon={SunMoon}
          title={t('settings.appearance.title')}
          options={appearanceOptions}
        />
        <PreferenceRow
          preferenceKey="language"
          icon={Languages}
          title={t('settings.language.title')}
          options={languageOptions}
        />
      </RowGroup>
    </Section>
  );
}
