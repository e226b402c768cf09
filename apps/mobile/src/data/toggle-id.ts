/** Returns `ids` without `id` if it is included, and otherwise with `id` appended. */
export function toggleId(ids: string[], id: string): string[] {
  return ids.includes(id) ? ids.filter((otherId) => otherId !== id) : [...ids, id];
}
