import KeyRound from 'lucide-react-native/icons/key-round';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../../components/AppText';
import IconTile from '../../../components/IconTile';
import Screen from '../../../components/layout/Screen';
import ListRow from '../../../components/lists/ListRow';
import RowGroup from '../../../components/lists/RowGroup';
import { spacing } from '../../../constants/theme';
import AccountLinks from '../components/AccountLinks';
import IllustratedTitle from '../components/IllustratedTitle';

export default function UnlockScreen({ navigation }) {
  const { t } = useTranslation();

  return (
    <Screen contentStyle={styles.content}>
      <IllustratedTitle
        illustration="lock"
        title={t('household.unlock.title')}
        message={t('household.unlock.message')}
      />
      <RowGroup>
        <ListRow
          hasChevron
          leading={<IconTile icon={Smartphone} />}
          title={t('household.unlock.withCode.title')}
          subtitle={t('household.unlock.withCode.summary')}
          onPress={() => navigation.navigate('UnlockWithCode')}
          style={styles.option}
        />
        <ListRow
          hasChevron
          leading={<IconTile icon={KeyRound} />}
          title={t('household.unlock.withKey.title')}
          subtitle={t('household.unlock.withKey.summary')}
          onPress={() => navigation.navigate('UnlockWithKey')}
          style={styles.option}
        />
      </RowGroup>
      <AppText variant="footnote" color="textSecondary" align="center">
        {t('household.unlock.noKeyHelp')}
      </AppText>
      <AccountLinks />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xxxl },
  option: { minHeight: 72 },
});
