import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import ListRow from '../../../components/lists/ListRow';
import { spacing } from '../../../constants/theme';
import { useAgreementText } from '../hooks/useAgreementText';
import AgreementBadge from './AgreementBadge';

export default function HistoryRow({ agreement }) {
  const { describeShares, describeProposal, describeResponse } = useAgreementText();

  const events = (
    <View style={styles.events}>
      <AppText variant="footnote" color="textSecondary">
        {describeProposal(agreement)}
      </AppText>
      {agreement.response && (
        <AppText variant="footnote" color="textSecondary">
          {describeResponse(agreement.response)}
        </AppText>
      )}
    </View>
  );

  return (
    <ListRow
      accessible
      title={describeShares(agreement.shares)}
      subtitle={events}
      trailing={<AgreementBadge agreement={agreement} />}
    />
  );
}

const styles = StyleSheet.create({
  events: { paddingVertical: spacing.xxs },
});
