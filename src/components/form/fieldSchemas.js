import { z } from 'zod';

import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../../domain/limits';
import { extractEmailAddress } from '../../domain/pastedEmail';
import { parseApr, PERCENT_DECIMAL_COUNT } from '../../domain/percent';

const EXAMPLE_APR_MILLI_PERCENT = 19990;

function rejectValue(context, message) {
  context.addIssue({ code: 'custom', message });
  return z.NEVER;
}

/** Returns builders of zod schemas for the shared fields, with messages from `t` and the formatter. */
export function createFieldSchemas({ t, format }) {
  function describeRangeError(amount, { isPositive = false, min = 0, max = Infinity }) {
    if (isPositive && amount === 0) {
      return t('forms.errors.amountZero', { zero: format.formatUnmaskedAmount(0) });
    }
    if (amount < min) {
      return t('forms.errors.amountBelowMin', { min: format.formatUnmaskedAmount(min) });
    }
    if (amount > max) {
      return t('forms.errors.amountAboveMax', { max: format.formatUnmaskedAmount(max) });
    }
    return null;
  }

  function describeAprError(error) {
    switch (error) {
      case 'empty':
        return t('forms.errors.aprEmpty');
      case 'negative':
      case 'tooLarge':
        return t('forms.errors.aprOutOfRange');
      case 'tooManyDecimals':
        return t('forms.errors.tooManyDecimals', { max: PERCENT_DECIMAL_COUNT });
      default:
        return t('forms.errors.aprInvalid', {
          example: format.formatPercentInput(EXAMPLE_APR_MILLI_PERCENT),
        });
    }
  }

  function createTextSchema(maxLength) {
    return z
      .string()
      .trim()
      .superRefine((text, context) => {
        // Counts code points, since `text.length` counts most emoji twice.
        const excessCount = [...text].length - maxLength;
        if (excessCount > 0) {
          rejectValue(context, t('forms.errors.tooLong', { count: excessCount, max: maxLength }));
        }
      });
  }

  return {
    /** Text to minor units. `min` and `max` are inclusive, `isPositive` rejects 0, `isOptional` maps '' to null. */
    amount: ({ isOptional = false, ...range } = {}) =>
      z.string().transform((text, context) => {
        const { amount, error, message } = format.parseAmountInput(text);
        if (isOptional && error === 'empty') {
          return null;
        }
        const errorMessage = message ?? describeRangeError(amount, range);
        return errorMessage ? rejectValue(context, errorMessage) : amount;
      }),

    /** Text to `aprMilliPercent`. `isOptional` maps '' to null. */
    apr: ({ isOptional = false } = {}) =>
      z.string().transform((text, context) => {
        const { aprMilliPercent, error } = parseApr(text);
        if (isOptional && error === 'empty') {
          return null;
        }
        return error ? rejectValue(context, describeAprError(error)) : aprMilliPercent;
      }),

    /** Required trimmed text of up to MAX_NAME_LENGTH characters. */
    name: ({ emptyMessage = t('forms.errors.nameEmpty') } = {}) =>
      createTextSchema(MAX_NAME_LENGTH).min(1, emptyMessage),

    /** Trimmed text of up to MAX_NOTE_LENGTH characters. Chain `.min(1, message)` to require it. */
    note: () => createTextSchema(MAX_NOTE_LENGTH),

    /** Typed or pasted text to a lowercase address. */
    email: () =>
      z
        .string()
        .trim()
        .min(1, t('forms.errors.emailEmpty'))
        .transform(extractEmailAddress)
        .pipe(z.email(t('forms.errors.emailInvalid'))),

    /** A 'YYYY-MM-DD' date. `min` and `max` are inclusive. Chain `.nullable()` to make it optional. */
    date: ({ min, max } = {}) =>
      z.iso.date(t('forms.errors.dateEmpty')).superRefine((date, context) => {
        if (min && date < min) {
          rejectValue(context, t('forms.errors.dateBeforeMin', { min: format.formatDate(min) }));
        }
        if (max && date > max) {
          rejectValue(context, t('forms.errors.dateAfterMax', { max: format.formatDate(max) }));
        }
      }),

    /** A 'YYYY-MM' month. Chain `.nullable()` to make it optional. */
    month: () => z.string(t('forms.errors.monthEmpty')).min(1),

    /** A day of the month from 1 to 31. */
    dueDay: () => z.int(t('forms.errors.dueDayEmpty')).min(1).max(31),
  };
}
