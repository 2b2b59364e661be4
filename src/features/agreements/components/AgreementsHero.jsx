import { useTranslation } from 'react-i18next';

import HeadlineCard from '../../../components/HeadlineCard';

export default function AgreementsHero({ summaries, hasPartner }) {
  const { t } = useTranslation();
  const caption = t('agreements.list.caption');
  if (!hasPartner) {
    return (
      <HeadlineCard
        caption={caption}
        title={t('agreements.list.endedTitle')}
        message={t('agreements.list.endedMessage')}
      />
    );
  }

  const agreedCount = summaries.filter((summary) => summary.agreement).length;
  const title =
    agreedCount === 0
      ? t('agreements.list.startTitle')
      : t('agreements.list.agreedCount', { agreedCount, count: summaries.length });

  return <HeadlineCard caption={caption} title={title} message={t('agreements.list.rule')} />;
}
