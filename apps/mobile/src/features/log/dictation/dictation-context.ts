import { createContext, use } from 'react';
import type { DictationService } from './dictation-service';

export const DictationContext = createContext<DictationService | null>(null);

export function useDictationService(): DictationService {
  const service = use(DictationContext);
  if (!service) throw new Error('useDictationService requires a DictationContext provider');
  return service;
}
