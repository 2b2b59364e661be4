import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../../hooks/useServices';
import LegalDocument from '../components/LegalDocument';

export default function TermsScreen() {
  const { t } = useTranslation();
  const { operator } = useServices();
  const sections = [
    { title: t('legal.terms.service.title'), body: t('legal.terms.service.body') },
    { title: t('legal.terms.advice.title'), body: t('legal.terms.advice.body') },
    { title: t('legal.terms.account.title'), body: t('legal.terms.account.body') },
    { title: t('legal.terms.sharing.title'), body: t('legal.terms.sharing.body') },
    { title: t('legal.terms.subscription.title'), body: t('legal.terms.subscription.body') },
    { title: t('legal.terms.cancellation.title'), body: t('legal.terms.cancellation.body') },
    { title: t('legal.terms.fairUse.title'), body: t('legal.terms.fairUse.body') },
    { title: t('legal.terms.liability.title'), body: t('legal.terms.liability.body') },
    { title: t('legal.terms.contact.title'), body: t('legal.terms.contact.body', operator) },
  ];

  return (
    <LegalDocument
      icon={FileText}
      title={t('legal.terms.title')}
      summary={t('legal.terms.summary')}
      sections={sections}
    />
  );
}
