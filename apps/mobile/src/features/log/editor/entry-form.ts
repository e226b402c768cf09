import {
  type LogEntry,
  type LogEntryEdit,
  type LogMaterial,
  type MaterialDirection,
  parseQuantity,
  type StockItem,
  type StockMove,
  type Weather,
} from '@logbook/domain';
import {
  findQuantityError,
  formatQuantityInput,
  type QuantityError,
  type QuantityValue,
} from '../../materials/quantity-value';
import { listMatchingStockNames } from '../../materials/stock-matching';

export interface MaterialRow extends QuantityValue {
  id: string;
  name: string;
  /** The name that the author gave, which `name` replaces with that of a stock row. */
  originalName?: string;
  direction: MaterialDirection;
  /** The stock rows that `name` can mean. The author must choose while there are any. */
  candidateNames: string[];
}

/** The editable content of an entry, with quantities as typed. */
export interface EntryForm {
  formalText: string;
  materials: MaterialRow[];
  machines: string[];
  weather: Weather | null;
  /** Saved by `linkEntryPhotos`, because the link is a field of each photo. */
  photoIds: string[];
}

/** Names `row` after the item of `stock` that it means when exactly one fits, and lists the candidates when more do. */
export function matchMaterialRow({ originalName, ...row }: MaterialRow, stock: StockItem[]): MaterialRow {
  const name = originalName ?? row.name;
  const matchingNames = listMatchingStockNames({ name, unit: row.unit }, stock);
  if (matchingNames.length > 1) return { ...row, name, candidateNames: matchingNames };
  return { ...row, name: matchingNames[0] ?? name, originalName: name, candidateNames: [] };
}

export function createMaterialRow({ qty, ...material }: LogMaterial, stock: StockItem[]): MaterialRow {
  return matchMaterialRow({ ...material, qtyText: formatQuantityInput(qty), candidateNames: [] }, stock);
}

export function createEntryForm(
  { formalText, materials, machines, weather }: LogEntry,
  photos: { id: string }[],
): EntryForm {
  const rows = materials.map((material) => createMaterialRow(material, []));
  return { formalText, materials: rows, machines, weather, photoIds: photos.map((photo) => photo.id) };
}

/** A row without a quantity is valid: it is listed in the entry and moves no stock. */
export function findMaterialRowError(row: MaterialRow): QuantityError | 'nameAmbiguous' | undefined {
  if (row.candidateNames.length > 0) return 'nameAmbiguous';
  return row.qtyText.trim() === '' ? undefined : findQuantityError(row);
}

export function isEntryFormValid(form: EntryForm): boolean {
  return form.formalText.trim() !== '' && form.materials.every((row) => findMaterialRowError(row) === undefined);
}

export function parseEntryForm({ photoIds, ...form }: EntryForm): LogEntryEdit {
  const materials = form.materials.map(({ id, name, direction, qtyText, unit }): LogMaterial => {
    const qty = parseQuantity(qtyText);
    return { id, name, direction, qty, unit: qty === null ? null : unit };
  });
  return { ...form, formalText: form.formalText.trim(), materials };
}

/** Each part is present only when the user changed it. */
export interface EntryChanges {
  edit?: LogEntryEdit;
  photoIds?: string[];
}

/** Saving unchanged content appends no revision, so it does not mark the entry as edited. */
export function getEntryChanges(initialForm: EntryForm, form: EntryForm): EntryChanges {
  const edit = parseEntryForm(form);
  const isEdited = JSON.stringify(edit) !== JSON.stringify(parseEntryForm(initialForm));
  return {
    edit: isEdited ? edit : undefined,
    photoIds: form.photoIds === initialForm.photoIds ? undefined : form.photoIds,
  };
}

/** Returns the stock moves that confirming `rows` would create. */
export function convertToStockMoves(rows: MaterialRow[]): StockMove[] {
  return rows.flatMap(({ name, unit, direction, qtyText }) => {
    const qty = parseQuantity(qtyText);
    return qty === null || unit === null ? [] : [{ name, unit, direction, qty }];
  });
}
