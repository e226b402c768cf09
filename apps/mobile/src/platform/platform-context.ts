import { createContext, use } from 'react';
import type { AppPlatform } from './app-platform';

export const PlatformContext = createContext<AppPlatform | null>(null);

export function usePlatform(): AppPlatform {
  const platform = use(PlatformContext);
  if (!platform) throw new Error('usePlatform requires a PlatformContext provider');
  return platform;
}
