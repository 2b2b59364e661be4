import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import IconTile from '../../../../components/IconTile';
import Section from '../../../../components/layout/Section';
import ListRow from '../../../../components/lists/ListRow';
import RowGroup from '../../../../components/lists/RowGroup';
import LapseBanner from '../../../../components/pro/LapseBanner';
import { HOME_CARDS } from '../../homeCards';

/** Replaces the Pro cards after a lapse with links to their screens, which stay readable. */
export default function LapsedCardLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Section title={t('home.cards.section')}>
      <LapseBanner feature="homeCards" message={t('home.cards.lapsed')} />
      <RowGroup>
        {Object.values(HOME_CARDS).map(({ icon, titleKey, hintKey, routeName }) => (
          <ListRow
            key={routeName}
            leading={<IconTile icon={icon} />}
            title={t(titleKey)}
            subtitle={t(hintKey)}
            hasChevron
            onPress={() => navigation.navigate(routeName)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
