import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AppText from '../../../components/AppText';
import ListRow from '../../../components/lists/ListRow';
import { useAgreementText } from '../hooks/useAgreementText';
import AgreementBadge from './AgreementBadge';

export default function HistoryRow({ agreement }) {
  const { t } = useTranslation();
  const { describeShares, describeProposal, describeResponse } = useAgreementText();

  // A string title would be truncated, and long names would push the second share out of view.
  return (
    <ListRow
      accessible
      title={<AppText variant="label">{describeShares(agreement.shares)}</AppText>}
      trailing={<AgreementBadge agreement={agreement} />}
    >
      <View>
        <AppText variant="footnote" color="textSecondary">
          {describeProposal(agreement)}
        </AppText>
        {agreement.note ? (
          <AppText variant="footnote">{t('agreements.terms.note', { note: agreement.note })}</AppText>
        ) : null}
        {agreement.response && (
          <AppText variant="footnote" color="textSecondary">
            {describeResponse(agreement.response)}
          </AppText>
        )}
      </View>
    </ListRow>
  );
}
