import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import Amount from '../../../../components/amounts/Amount';
import Button from '../../../../components/Button';
import ChipRow from '../../../../components/ChipRow';
import IconTile from '../../../../components/IconTile';
import ListRow from '../../../../components/lists/ListRow';
import RowGroup from '../../../../components/lists/RowGroup';
import Sheet from '../../../../components/sheets/Sheet';
import { DEBT_ICONS } from '../../../../constants/debtIcons';
import { getMonth } from '../../../../domain/dates';
import { getAprInForce } from '../../../../domain/interest';
import { useFormat } from '../../../../hooks/useFormat';
import { usePlan } from '../../../../hooks/usePlan';
import { useSheetDismissal } from '../../../../hooks/useSheetDismissal';
import { usePlanner } from '../../hooks/usePlanner';

/** Adds a row for one of `debtLines`, or for a new bucket. */
export default function AddLineButtons({ debtLines }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPercent } = useFormat();
  const { actions } = usePlanner();
  const month = usePlan((state) => getMonth(state.today));
  const [isChoosingDebt, setIsChoosingDebt] = useState(false);
  const { dismissalProps, runAfterDismissal } = useSheetDismissal();
  const buttonProps = { variant: 'secondary', size: 'pill', icon: Plus, style: styles.button };

  function openDebtSheet() {
    Keyboard.dismiss();
    setIsChoosingDebt(true);
  }

  function addDebtLine(line) {
    setIsChoosingDebt(false);
    runAfterDismissal(() => actions.revealLine(line.key));
  }

  return (
    <>
      <ChipRow>
        {debtLines.length > 0 && (
          <Button {...buttonProps} label={t('paychecks.lines.addExtra')} onPress={openDebtSheet} />
        )}
        <Button
          {...buttonProps}
          label={t('paychecks.lines.addBucket')}
          onPress={() => navigation.navigate('BucketEditor', { kind: 'spending' })}
        />
      </ChipRow>
      <Sheet
        isVisible={isChoosingDebt}
        title={t('paychecks.lines.chooseDebt')}
        subtitle={t('paychecks.lines.chooseDebtHint')}
        onClose={() => setIsChoosingDebt(false)}
        {...dismissalProps}
      >
        <RowGroup variant="plain">
          {debtLines.map((line) => (
            <ListRow
              key={line.key}
              leading={<IconTile icon={DEBT_ICONS[line.target.type]} />}
              title={line.name}
              subtitle={t('paychecks.lines.apr', { apr: formatPercent(getAprInForce(line.target, month)) })}
              trailing={<Amount amount={line.target.balance} />}
              onPress={() => addDebtLine(line)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
