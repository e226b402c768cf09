import {
  formatRateAmount,
  type Language,
  type Member,
  type MemberDetails,
  type MemberFields,
  memberFieldSchemas,
  parseHourlyRate,
} from '@logbook/domain';
import Joi from 'joi';

export interface MemberFormValues extends MemberFields {
  /** Empty for no rate. */
  rateText: string;
}

export const memberDetailsFormSchema = Joi.object<MemberFormValues, true>({
  ...memberFieldSchemas,
  rateText: Joi.string()
    .trim()
    .allow('')
    .custom((text: string, helpers) => (parseHourlyRate(text) === undefined ? helpers.error('any.invalid') : text)),
});

export function getMemberFormValues(
  { displayName, trade, hourlyRate = null }: Member,
  language: Language,
): MemberFormValues {
  return { displayName, trade, rateText: hourlyRate === null ? '' : formatRateAmount(hourlyRate, language) };
}

export function parseMemberForm({ rateText, ...fields }: MemberFormValues): MemberDetails {
  return { ...fields, hourlyRate: parseHourlyRate(rateText) ?? null };
}
