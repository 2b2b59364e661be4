import SegmentedBar from '../../../components/SegmentedBar';

/** A bar in the colours of `members`. `values` is in their order. */
export default function MemberBar({ members, values, ...barProps }) {
  const segments = members.map((member, index) => ({ variant: member.colorKey, value: values[index] }));
  return <SegmentedBar segments={segments} {...barProps} />;
}
