import type { UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { listUploads, type Upload } from '../sync/uploads';
import { useRuntime } from './runtime-context';
import { useLocalQuery } from './use-local-query';

export function useUploads(): UseQueryResult<Upload[]> {
  return useLocalQuery({ key: ['uploads'], topics: ['upload', 'outbox'], read: listUploads });
}

/** Returns the upload of record `id` for as long as its file is on the phone. */
export function useUpload(id: string): Upload | undefined {
  return useUploads().data?.find((upload) => upload.id === id);
}

/** Returns the whole percentage that has been sent, or `null` unless upload `id` is being transferred. */
export function useUploadPercentage(id: string): number | null {
  return useStore(useRuntime().uploads.state, ({ transfer }) =>
    transfer?.id === id ? Math.round(transfer.fraction * 100) : null,
  );
}
