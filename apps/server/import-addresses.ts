import { open } from 'node:fs/promises';
import { DEFAULT_DATABASE_URL } from './dev/database-administration';
import { importAddressRegister } from './src/adapters/address-register/import-address-register';
import { connectDatabase } from './src/database/connection';
import { migrateDatabase } from './src/database/migrate-database';

const PROGRESS_INTERVAL = 100_000;

function printProgress(addressCount: number): void {
  if (addressCount % PROGRESS_INTERVAL === 0) console.log(`Read ${addressCount} addresses…`);
}

async function importFile(filePath: string | undefined): Promise<void> {
  if (filePath === undefined) throw new Error('FILE is missing. Run: npm run addresses:import -- FILE');
  const file = await open(filePath);
  const database = await connectDatabase(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL, 1);
  await migrateDatabase(database);
  const addressCount = await importAddressRegister(database, file.createReadStream(), printProgress);
  await database.destroy();
  console.log(`Imported ${addressCount} addresses.`);
}

try {
  await importFile(process.argv[2]);
} catch (error) {
  console.error(`Nothing was imported: ${error instanceof Error ? error.message : String(error)}`);
  process.exit(1);
}
