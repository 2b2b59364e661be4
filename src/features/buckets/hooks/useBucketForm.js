import { z } from 'zod/v3';

import { DEFAULT_ICON_KEYS_BY_KIND } from '../../../constants/bucketIcons';
import { BUCKET_KINDS, canRecur, isSavingsKind } from '../../../domain/buckets/bucketKinds';
import { RECURRING_INTERVALS } from '../../../domain/buckets/recurring';
import { useFormat } from '../../../hooks/useFormat';
import { usePlan } from '../../../hooks/usePlan';
import { useSchemaForm } from '../../../hooks/useSchemaForm';

function buildSchema(fields, inputs) {
  const { kind, isRecurring } = inputs;
  // A hidden field keeps its text in case the user switches back, but is neither validated nor saved.
  const hiddenField = z.any().transform(() => null);
  const recurring = z.object({
    interval: z.enum(RECURRING_INTERVALS),
    amount: fields.amount({ isPositive: true }),
    startDate: fields.date(),
  });

  return z.object({
    kind: z.enum(BUCKET_KINDS),
    name: fields.name(),
    icon: z.any().transform((icon) => icon ?? DEFAULT_ICON_KEYS_BY_KIND[kind]),
    amount: kind === 'bill' ? fields.amount({ isPositive: true }) : hiddenField,
    dueDay: kind === 'bill' ? fields.dueDay() : hiddenField,
    essential: z.boolean(),
    target: isSavingsKind(kind)
      ? fields.amount({ isPositive: true, isOptional: kind === 'savings' })
      : hiddenField,
    recurring: isRecurring && canRecur(inputs) ? recurring : hiddenField,
  });
}

/** Returns the form for `bucket`, or for a new one of `defaultKind` when it is `null`. */
export function useBucketForm(bucket, { defaultKind, isReadOnly }) {
  const { formatAmountInput } = useFormat();
  const today = usePlan((state) => state.today);

  const defaultValues = {
    kind: bucket?.kind ?? defaultKind,
    name: bucket?.name ?? '',
    icon: bucket?.icon ?? null,
    amount: formatAmountInput(bucket?.amount),
    dueDay: bucket?.dueDay ?? null,
    essential: bucket?.kind === 'bill' ? bucket.essential : true,
    target: formatAmountInput(bucket?.target),
    isRecurring: Boolean(bucket?.recurring),
    recurring: {
      interval: bucket?.recurring?.interval ?? 'monthly',
      amount: formatAmountInput(bucket?.recurring?.amount),
      startDate: bucket?.recurring?.startDate ?? today,
    },
  };
  return useSchemaForm(buildSchema, defaultValues, { disabled: isReadOnly });
}
