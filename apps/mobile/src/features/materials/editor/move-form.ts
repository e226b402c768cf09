import { daySchema, materialFieldSchemas, type MaterialMoveFields, parseQuantity } from '@logbook/domain';
import Joi from 'joi';
import { findQuantityError, type QuantityValue } from '../quantity-value';

export interface MoveFormValues extends Omit<MaterialMoveFields, 'qty' | 'unit'> {
  quantity: QuantityValue;
}

export const moveFormSchema = Joi.object<MoveFormValues, true>({
  name: materialFieldSchemas.name,
  direction: materialFieldSchemas.direction,
  day: daySchema,
  quantity: Joi.object().custom((quantity: QuantityValue, helpers) =>
    findQuantityError(quantity) ? helpers.error('any.invalid') : quantity,
  ),
});

/** Returns `undefined` while the quantity or its unit is missing or invalid. */
export function parseMoveForm({ quantity, ...values }: MoveFormValues): MaterialMoveFields | undefined {
  const qty = parseQuantity(quantity.qtyText);
  return qty === null || quantity.unit === null ? undefined : { ...values, qty, unit: quantity.unit };
}
