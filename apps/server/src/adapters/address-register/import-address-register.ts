import type { Readable } from 'node:stream';
import { sql } from 'kysely';
import type { Database } from '../../database/tables';
import { listAddressWords } from '../address-words';
import type { RegisterAddress } from './parse-register-row';
import { readRegister } from './read-register';
import { RegisterFileError } from './register-file-error';

const BATCH_SIZE = 500;

async function insertAddresses(transaction: Database, addresses: RegisterAddress[]): Promise<void> {
  const rows = addresses.map((address) => ({ ...address, words: listAddressWords(address.address).join(' ') }));
  await sql`
    insert into imported_addresses
    select * from json_populate_recordset(null::imported_addresses, ${JSON.stringify(rows)})
  `.execute(transaction);
}

/** Indexes the new table before it takes the old one's name, so that look-ups are blocked only for the rename. */
async function replaceAddressTable(transaction: Database): Promise<void> {
  await sql`
    create index on imported_addresses using gist (point(lng, lat));
    create index on imported_addresses using gin (words);
    analyze imported_addresses;
    drop table addresses;
    alter table imported_addresses rename to addresses;
  `.execute(transaction);
}

/** Replaces the previous import in one transaction, so a wrong file changes nothing. Returns the address count. */
export function importAddressRegister(
  database: Database,
  file: Readable,
  onProgress?: (addressCount: number) => void,
): Promise<number> {
  return database.transaction().execute(async (transaction) => {
    await sql`create table imported_addresses (like addresses)`.execute(transaction);

    const batch: RegisterAddress[] = [];
    let addressCount = 0;
    for await (const address of readRegister(file)) {
      batch.push(address);
      addressCount += 1;
      if (batch.length < BATCH_SIZE) continue;
      await insertAddresses(transaction, batch.splice(0));
      onProgress?.(addressCount);
    }
    if (addressCount === 0) throw new RegisterFileError('no line has coordinates in the columns ADRBOD_X and ADRBOD_Y');

    await insertAddresses(transaction, batch);
    await replaceAddressTable(transaction);
    return addressCount;
  });
}
