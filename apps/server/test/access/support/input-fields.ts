interface InputField {
  /** The keys that lead to `value`, joined by dots, such as `materials.0.id`. */
  path: string;
  value: unknown;
}

/** Lists the fields of `input` at every depth, arrays and objects included. */
export function listFields(input: unknown, pathPrefix = ''): InputField[] {
  if (typeof input !== 'object' || input === null) return [];
  return Object.entries(input).flatMap(([key, value]: [string, unknown]) => [
    { path: pathPrefix + key, value },
    ...listFields(value, `${pathPrefix}${key}.`),
  ]);
}

/** Returns a copy of `input` that has `value` at `path`. */
export function replaceField(input: object, { path, value }: InputField): object {
  const [key = '', ...remainingKeys] = path.split('.');
  const replacement =
    remainingKeys.length === 0
      ? value
      : replaceField(Reflect.get(input, key) as object, { path: remainingKeys.join('.'), value });
  return Object.assign(Array.isArray(input) ? [] : {}, input, { [key]: replacement });
}
