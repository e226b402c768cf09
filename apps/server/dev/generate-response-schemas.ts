import path from 'node:path';
import type { ResponseSchemas } from '../src/http/openapi-document';

const DOMAIN_ENTRY_PATH = path.join(import.meta.dirname, '../../../packages/domain/src/index.ts');

/** Derives the JSON Schema of each operation's response from its TypeScript type. */
export async function generateResponseSchemas(): Promise<ResponseSchemas> {
  // Loading the compiler would slow down every start of the development server.
  const { convertOutputTypes } = await import('./convert-output-types');
  return convertOutputTypes(DOMAIN_ENTRY_PATH, ['ENDPOINTS', 'COMMANDS']);
}
