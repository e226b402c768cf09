import { joiResolver } from '@hookform/resolvers/joi';
import type Joi from 'joi';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

/** Creates a form that validates on submit with the domain's joi schemas, with errors in the user's language. */
export function useSchemaForm<Values extends FieldValues>(
  schema: Joi.ObjectSchema<Values>,
  defaultValues: DefaultValues<NoInfer<Values>>,
): UseFormReturn<Values> {
  const { t } = useTranslation();
  const messages = {
    'string.empty': t('validation.required'),
    'string.email': t('validation.email'),
    'string.min': t('validation.minLength'),
    'string.max': t('validation.maxLength'),
    'string.length': t('validation.exactLength'),
    '*': t('validation.invalid'),
  };
  return useForm<Values>({ defaultValues, resolver: joiResolver(schema, { messages }) });
}
