import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../../hooks/useServices';
import LegalDocument from '../components/LegalDocument';

export default function PrivacyScreen() {
  const { t } = useTranslation();
  const { operator } = useServices();
  const sections = [
    { title: t('legal.privacy.encrypted.title'), body: t('legal.privacy.encrypted.body') },
    { title: t('legal.privacy.visible.title'), body: t('legal.privacy.visible.body') },
    { title: t('legal.privacy.invites.title'), body: t('legal.privacy.invites.body') },
    { title: t('legal.privacy.partner.title'), body: t('legal.privacy.partner.body') },
    { title: t('legal.privacy.providers.title'), body: t('legal.privacy.providers.body') },
    { title: t('legal.privacy.device.title'), body: t('legal.privacy.device.body') },
    { title: t('legal.privacy.deletion.title'), body: t('legal.privacy.deletion.body') },
    { title: t('legal.privacy.contact.title'), body: t('legal.privacy.contact.body', operator) },
  ];

  return (
    <LegalDocument
      icon={ShieldCheck}
      title={t('legal.privacy.title')}
      summary={t('legal.privacy.summary')}
      sections={sections}
    />
  );
}
