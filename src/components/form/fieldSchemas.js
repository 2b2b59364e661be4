import { z } from 'zod/v3';

import { countCharacters, MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../../domain/limits';
import { extractEmailAddress } from '../../domain/pastedEmail';
import { parseApr, PERCENT_DECIMAL_COUNT } from '../../domain/percent';

const EXAMPLE_APR_MILLI_PERCENT = 19990;

function rejectValue(context, message) {
  // `fatal` skips the refinements chained after this check, which expect a parsed value.
  context.addIssue({ code: 'custom', message, fatal: true });
  return z.NEVER;
}

/** Returns builders of zod schemas for the shared fields, with messages from `t` and the formatter. */
export function createFieldSchemas({ t, format }) {
  function describeRangeError(amount, { isPositive = false, min = 0, max = Infinity }) {
    if (isPositive && amount === 0) {
      return t('forms.errors.amountZero', { zero: format.formatUnmaskedAmount(0) });
    }
    if (amount < min) {
      return t('forms.errors.amountBelowMin', { min: format.formatAmount(min) });
    }
    if (amount > max) {
      return t('forms.errors.amountAboveMax', { max: format.formatAmount(max) });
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

  function createTextSchema(maxLength, emptyMessage) {
    return z
      .string()
      .trim()
      .superRefine((text, context) => {
        if (emptyMessage && text === '') {
          rejectValue(context, emptyMessage);
        }
        const excessCount = countCharacters(text) - maxLength;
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
      createTextSchema(MAX_NAME_LENGTH, emptyMessage),

    /** Trimmed text of up to MAX_NOTE_LENGTH characters. An `emptyMessage` makes it required. */
    note: ({ emptyMessage } = {}) => createTextSchema(MAX_NOTE_LENGTH, emptyMessage),

    /** Typed or pasted text to a lowercase address. */
    email: () =>
      z
        .string()
        .trim()
        .min(1, t('forms.errors.emailEmpty'))
        .transform(extractEmailAddress)
        .pipe(z.string().email(t('forms.errors.emailInvalid'))),

    /** A 'YYYY-MM-DD' date. `min` and `max` are inclusive. Chain `.nullable()` to make it optional. */
    date: ({ min, max } = {}) =>
      z
        .string({ message: t('forms.errors.dateEmpty') })
        .date(t('forms.errors.dateEmpty'))
        .superRefine((date, context) => {
          if (min && date < min) {
            rejectValue(context, t('forms.errors.dateBeforeMin', { min: format.formatDate(min) }));
          }
          if (max && date > max) {
            rejectValue(context, t('forms.errors.dateAfterMax', { max: format.formatDate(max) }));
          }
        }),

    /** A 'YYYY-MM' month. Chain `.nullable()` to make it optional. */
    month: () => z.string({ message: t('forms.errors.monthEmpty') }).min(1, t('forms.errors.monthEmpty')),

    /** A day of the month from 1 to 31. */
    dueDay: () => {
      const message = t('forms.errors.dueDayEmpty');
      return z.number({ message }).int(message).min(1, message).max(31, message);
    },
  };
}
