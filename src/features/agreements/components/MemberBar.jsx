import SegmentedBar from '../../../components/SegmentedBar';
import { usePlan } from '../../../hooks/usePlan';
import { selectMembers } from '../../../store/selectors/members';

/** A bar in the members' colours. `values` is in the order of `selectMembers`. */
export default function MemberBar({ values, ...barProps }) {
  const members = usePlan(selectMembers);
  const segments = members.map((member, index) => ({ variant: member.colorKey, value: values[index] }));
  return <SegmentedBar segments={segments} {...barProps} />;
}
