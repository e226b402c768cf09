import { pipeline, type Readable } from 'node:stream';
import { CsvError, parse } from 'csv-parse';
import { parseRegisterRow, type RegisterAddress, type RegisterRow, REQUIRED_COLUMNS } from './parse-register-row';
import { RegisterFileError } from './register-file-error';

const MAX_ROW_LENGTH = 2000;

function parseHeader(fields: string[]): string[] {
  const columns = fields.map((field) => field.trim().toUpperCase());
  const missingColumn = REQUIRED_COLUMNS.find((column) => !columns.includes(column));
  if (missingColumn)
    throw new RegisterFileError(
      `the first line has no column ${missingColumn}; it must name the columns, separated by ";"`,
    );
  return columns;
}

/** Streams the addresses of the Ministry of Interior's CSV file. */
export async function* readRegister(file: Readable): AsyncGenerator<RegisterAddress> {
  const parser = parse<RegisterAddress, RegisterRow>({
    bom: true,
    delimiter: ';',
    record_delimiter: ['\r\n', '\n', '\r'],
    trim: true,
    relax_quotes: true,
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
    max_record_size: MAX_ROW_LENGTH,
    columns: parseHeader,
    on_record: (row, { lines }) => parseRegisterRow(row, lines),
  });
  try {
    // `pipeline` forwards an error of `file` to the iteration.
    yield* pipeline(file, parser, () => undefined) as AsyncIterable<RegisterAddress>;
  } catch (error) {
    throw error instanceof CsvError ? new RegisterFileError(error.message, { cause: error }) : error;
  }
}
