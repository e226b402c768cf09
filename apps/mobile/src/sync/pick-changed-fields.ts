/** Returns the values of `fields` that differ from `original`, so that an edit keeps a colleague's other changes. */
export function pickChangedFields<Fields extends object>(original: NoInfer<Fields>, fields: Fields): Partial<Fields> {
  const changedEntries = Object.entries(fields).filter(
    ([name, value]) => JSON.stringify(original[name as keyof Fields]) !== JSON.stringify(value),
  );
  return Object.fromEntries(changedEntries) as Partial<Fields>;
}
