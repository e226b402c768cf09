import type Joi from 'joi';

interface JsonSchema {
  properties?: Record<string, JsonSchema>;
  required?: string[];
  items?: JsonSchema;
  pattern?: string;
}

/** The parts of a joi description that its JSON Schema conversion does not reflect. */
interface Description {
  flags?: { presence?: string };
  keys?: Record<string, Description>;
  items?: Description[];
  rules?: { args?: { options?: { invert?: boolean } } }[];
}

/** Marks keys as required by default, as `parseInput` does, and drops inverted patterns, which joi emits uninverted. */
function correctSchema(schema: JsonSchema, { keys = {}, items = [], rules = [] }: Description): void {
  if (rules.some((rule) => rule.args?.options?.invert)) delete schema.pattern;
  if (schema.items) correctSchema(schema.items, items[0] ?? {});
  if (!schema.properties) return;

  schema.required = Object.keys(keys)
    .filter((name) => keys[name]?.flags?.presence !== 'optional')
    .sort();
  for (const [name, property] of Object.entries(schema.properties)) correctSchema(property, keys[name] ?? {});
}

export function convertToJsonSchema(inputSchema: Joi.ObjectSchema): JsonSchema {
  const schema: JsonSchema = inputSchema['~standard'].jsonSchema.input({ target: 'draft-2020-12' });
  correctSchema(schema, inputSchema.describe());
  return schema;
}
