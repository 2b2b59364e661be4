import { useNavigation } from '@react-navigation/native';
import Calendar from 'lucide-react-native/icons/calendar';
import User from 'lucide-react-native/icons/user';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import DetailTotal from '../../../components/amounts/DetailTotal';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Banner from '../../../components/feedback/Banner';
import OptionSheet from '../../../components/form/OptionSheet';
import IconButton from '../../../components/IconButton';
import ListScreen from '../../../components/layout/ListScreen';
import ScreenHeader from '../../../components/layout/ScreenHeader';
import SectionHeader from '../../../components/layout/SectionHeader';
import InvitePartnerButton from '../../../components/members/InvitePartnerButton';
import LapseBanner from '../../../components/pro/LapseBanner';
import { getMonth } from '../../../domain/dates';
import { useFormat } from '../../../hooks/useFormat';
import { usePlan } from '../../../hooks/usePlan';
import { selectPartnerBalance, selectPartnerBalanceMonths } from '../../../store/selectors/partnerBalance';
import BalanceCard from './BalanceCard';
import DebtTallyRow from './DebtTallyRow';

/** Partner Balance for a month or for all time. With `isPast`, the partner has left. */
export default function BalanceReport({ isPast }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMonth, formatMonthHeading } = useFormat();
  const months = usePlan(selectPartnerBalanceMonths);
  const currentMonth = usePlan((state) => getMonth(state.today));
  const [month, setMonth] = useState(isPast ? null : currentMonth);
  const [isChoosingPeriod, setIsChoosingPeriod] = useState(false);
  const balance = usePlan((state) => selectPartnerBalance(state, month));
  const openAgreements = () => navigation.navigate('Agreements', undefined, { pop: true });

  function getTotalLabel() {
    if (month === null) {
      return t(isPast ? 'agreements.balance.past.total' : 'agreements.balance.totalAllTime');
    }
    const monthStyle = month === currentMonth ? 'name' : 'long';
    return t('agreements.balance.totalForMonth', { month: formatMonth(month, monthStyle) });
  }

  const sections = [
    { key: 'agreed', title: t('agreements.balance.byDebt'), data: balance.agreedDebts },
    { key: 'unagreed', title: t('agreements.balance.withoutAgreement'), data: balance.unagreedDebts },
  ].filter((section) => section.data.length > 0);
  const periodOptions = [
    { value: null, label: t('agreements.balance.allTime') },
    ...months.map((value) => ({ value, label: formatMonthHeading(value) })),
  ];
  const periodButton = (
    <IconButton
      icon={Calendar}
      label={t('agreements.balance.period')}
      onPress={() => setIsChoosingPeriod(true)}
    />
  );
  const renderSectionHeader = ({ section }) => (
    <SectionHeader
      title={section.title}
      action={section.key === sections[0].key && { label: t('agreements.title'), onPress: openAgreements }}
    />
  );

  return (
    <>
      <ListScreen
        header={<ScreenHeader title={t('agreements.balance.title')} trailing={periodButton} />}
        footer={isPast && <InvitePartnerButton />}
        sections={sections}
        renderSectionHeader={renderSectionHeader}
        renderRow={(tally) => <DebtTallyRow tally={tally} />}
        ListHeaderComponent={
          <>
            <LapseBanner feature="partnerBalance" />
            <DetailTotal label={getTotalLabel()} amount={balance.total} />
            {isPast && <Banner tone="neutral" icon={User} message={t('agreements.balance.past.notice')} />}
            <BalanceCard balance={balance} isPast={isPast} />
            {sections.length === 0 && !isPast && (
              <Button label={t('agreements.balance.seeAgreements')} onPress={openAgreements} />
            )}
          </>
        }
        ListFooterComponent={
          <AppText variant="footnote" color="textSecondary" align="center">
            {t('agreements.balance.footnote')}
          </AppText>
        }
      />
      <OptionSheet
        isVisible={isChoosingPeriod}
        title={t('agreements.balance.period')}
        options={periodOptions}
        value={month}
        onChange={setMonth}
        onClose={() => setIsChoosingPeriod(false)}
      />
    </>
  );
}
