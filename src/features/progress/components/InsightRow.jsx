import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import CaptionedAmount from '../../../components/amounts/CaptionedAmount';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import IconTile from '../../../components/IconTile';
import ListRow from '../../../components/lists/ListRow';
import { spacing } from '../../../constants/theme';
import { useInsightText } from '../../../hooks/useInsightText';

export default function InsightRow({ insight }) {
  const navigation = useNavigation();
  const { icon, tone, title, caption, message, action } = useInsightText(insight);

  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      title={<AppText variant="label">{title}</AppText>}
      subtitle={<CaptionedAmount amount={insight.amount} caption={caption} />}
    >
      <AppText variant="footnote" color="textSecondary">
        {message}
      </AppText>
      <Button
        variant="secondary"
        size="small"
        label={action.label}
        accessibilityHint={title}
        onPress={() => navigation.navigate(action.routeName, action.params)}
        style={styles.button}
      />
    </ListRow>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
