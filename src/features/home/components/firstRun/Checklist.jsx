import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';

import Button from '../../../../components/Button';
import Section from '../../../../components/layout/Section';
import RowGroup from '../../../../components/lists/RowGroup';
import Avatar from '../../../../components/members/Avatar';
import { size } from '../../../../constants/theme';
import { useMemberName } from '../../../../hooks/useMemberName';
import { usePlan } from '../../../../hooks/usePlan';
import { selectDebts } from '../../../../store/selectors/debts';
import { selectPartner } from '../../../../store/selectors/members';
import ChecklistRow from './ChecklistRow';

function PartnerStep({ status, number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getMemberName = useMemberName();
  const partner = usePlan(selectPartner);

  function getSubtitle() {
    if (partner) return t('home.checklist.partner.done', { name: getMemberName(partner.id) });
    return status === 'current' ? t('home.checklist.partner.hint') : t('home.checklist.partner.waiting');
  }

  return (
    <ChecklistRow
      status={status}
      number={number}
      title={t('home.checklist.partner.title')}
      subtitle={getSubtitle()}
      button={{ icon: UserPlus, label: t('home.checklist.partner.action') }}
      doneTrailing={partner && <Avatar memberId={partner.id} size={size.avatarMedium} />}
      onPress={() => navigation.navigate('InvitePartner')}
    />
  );
}

function DebtsStep({ status, number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const debtCount = usePlan(selectDebts).length;
  const openEditor = () => navigation.navigate('DebtEditor');

  return (
    <ChecklistRow
      status={status}
      number={number}
      title={t('home.checklist.debts.title')}
      subtitle={
        debtCount > 0 ? t('home.checklist.debts.done', { count: debtCount }) : t('home.checklist.debts.hint')
      }
      button={{ icon: Plus, label: t('debts.add') }}
      doneTrailing={
        <Button
          variant="secondary"
          size="small"
          label={t('home.checklist.debts.addAnother')}
          onPress={openEditor}
        />
      }
      onPress={openEditor}
    />
  );
}

function PaycheckStep({ status, number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const partner = usePlan(selectPartner);

  return (
    <ChecklistRow
      status={status}
      number={number}
      title={t('home.checklist.paycheck.title')}
      subtitle={partner ? t('home.checklist.paycheck.hint') : t('home.checklist.paycheck.soloHint')}
      button={{ label: t('home.recordPaycheck') }}
      onPress={() => navigation.navigate('PaycheckPlanner')}
    />
  );
}

const STEP_COMPONENTS = { partner: PartnerStep, debts: DebtsStep, paycheck: PaycheckStep };

/** `steps` is the result of `listChecklistSteps`. They can be taken in any order. */
export default function Checklist({ steps }) {
  const { t } = useTranslation();

  return (
    <Section title={t('home.checklist.title')}>
      <RowGroup>
        {steps.map(({ key, status }, index) => {
          const Step = STEP_COMPONENTS[key];
          return <Step key={key} status={status} number={index + 1} />;
        })}
      </RowGroup>
    </Section>
  );
}
