import { useTranslation } from 'react-i18next';

import HeadlineCard from '../../../components/HeadlineCard';

export default function AgreementsHero({ summaries }) {
  const { t } = useTranslation();
  const agreedCount = summaries.filter((summary) => summary.agreement).length;
  const title =
    agreedCount === 0
      ? t('agreements.list.startTitle')
      : t('agreements.list.agreedCount', { agreedCount, count: summaries.length });

  return (
    <HeadlineCard caption={t('agreements.list.eyebrow')} title={title} message={t('agreements.list.rule')} />
  );
}
