import { z } from 'zod';

import { isWellFormedGstin } from '../domain/gstin';
import { getSchema, MAX_AMOUNT_PAISE, MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../domain/limits';
import { formatRupees, groupDigits } from '../domain/money';
import { i18n } from './index';

/**
 * Builds the options of a zod check whose message has placeholders.
 * @param {string} key A catalogue key.
 * @param {object} [values] The placeholders' values.
 * @returns {{ error: () => string }} Translates when the check fails.
 */
export function withMessage(key, values) {
  return { error: () => i18n.t(key, values) };
}

function describeTooSmall({ origin, minimum, inclusive }) {
  if (origin === 'string') return i18n.t('common.validation.required');
  if (origin === 'array') return i18n.t('common.validation.chooseOne');
  if (!inclusive) return i18n.t('common.validation.positive');
  return i18n.t('common.validation.tooSmall', { minimum });
}

function describeTooBig({ origin, maximum }) {
  const values = { maximum: groupDigits(maximum) };
  if (origin === 'string') return i18n.t('common.validation.tooLong', values);
  if (origin === 'array') return i18n.t('common.validation.tooMany', values);
  return i18n.t('common.validation.tooLarge', values);
}

/**
 * Translates a failed zod check that has no message of its own.
 * @param {import('zod').core.$ZodRawIssue} issue
 * @returns {string} Text for the user.
 */
export function describeIssue(issue) {
  if ([undefined, null, ''].includes(issue.input)) return i18n.t('common.validation.required');
  if (issue.code === 'too_small') return describeTooSmall(issue);
  if (issue.code === 'too_big') return describeTooBig(issue);
  if (issue.expected === 'int') return i18n.t('common.validation.wholeNumber');
  return i18n.t('common.validation.invalid');
}

/**
 * Makes a text schema optional.
 * @param {import('zod').ZodType} schema
 * @returns {import('zod').ZodType} A schema that turns blank text into null.
 */
export function allowBlank(schema) {
  return z.preprocess((text) => text?.trim() || null, schema.nullable());
}

export const nameSchema = z.string().trim().min(1).max(MAX_NAME_LENGTH);

export const noteSchema = z.string().trim().max(MAX_NOTE_LENGTH);

export const phoneSchema = z
  .string()
  .regex(new RegExp(getSchema('Phone').pattern), 'common.validation.phone');

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_NAME_LENGTH)
  .regex(new RegExp(getSchema('Email').pattern), 'common.validation.email');

export const gstinSchema = z.string().refine(isWellFormedGstin, 'common.validation.gstin');

/** Paise, from zero. */
export const nonNegativeAmountSchema = z
  .number()
  .min(0)
  .max(
    MAX_AMOUNT_PAISE,
    withMessage('common.validation.tooLarge', { maximum: formatRupees(MAX_AMOUNT_PAISE) }),
  );

/** Paise, above zero. */
export const amountSchema = nonNegativeAmountSchema.min(1, 'common.validation.positive');

/**
 * Builds the schema of a whole number from its limits in the API.
 * @param {{ minimum: number, maximum: number }} rules
 * @returns {import('zod').ZodNumber}
 */
export function buildIntegerSchema({ minimum, maximum }) {
  return z.number().int().min(minimum).max(maximum);
}
