import { type TurboModule, TurboModuleRegistry } from 'react-native';

/** The only port of `npm run dev` that can be opened to the network; it serves the API under `/api`. */
const DEVELOPMENT_PORT = 5173;

interface SourceCodeModule extends TurboModule {
  getConstants: () => { scriptURL: string };
}

/** Returns the address of `npm run dev` on the computer from which Metro served the debug bundle. */
export function getDevelopmentApiUrl(): string {
  const { scriptURL } = TurboModuleRegistry.getEnforcing<SourceCodeModule>('SourceCode').getConstants();
  if (!scriptURL.startsWith('http')) {
    throw new Error(`EXPO_PUBLIC_API_URL is not set, and the bundle ${scriptURL} was not served by Metro`);
  }
  return `http://${new URL(scriptURL).hostname}:${DEVELOPMENT_PORT}/api`;
}
