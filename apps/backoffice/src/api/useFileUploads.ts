import { useMutation } from '@tanstack/react-query';
import type { AxiosRequestConfig } from 'axios';
import { useState } from 'react';

const UPLOAD_TIMEOUT_MS = 600_000;

export interface UploadProgress {
  fileIndex: number;
  fileCount: number;
  /** The part of the current file that has been sent, from 0 to 1. */
  fileProgress: number;
}

interface FileUploads<Result> {
  uploadFiles: (files: File[]) => void;
  /** `null` unless an upload is running. */
  progress: UploadProgress | null;
  /** The results of the last batch, which grow as its files finish. */
  results: Result[];
}

/**
 * Uploads one file at a time. `uploadFile` reports a failure as a result instead of rejecting, so
 * that one bad file does not stop the others.
 */
export function useFileUploads<Result>(
  uploadFile: (file: File, config: AxiosRequestConfig) => Promise<Result[]>,
): FileUploads<Result> {
  const [progress, setProgress] = useState<UploadProgress | null>(null);
  const [results, setResults] = useState<Result[]>([]);

  const mutation = useMutation({
    async mutationFn(files: File[]) {
      setResults([]);
      for (const [fileIndex, file] of files.entries()) {
        const position = { fileIndex, fileCount: files.length };
        setProgress({ ...position, fileProgress: 0 });
        const fileResults = await uploadFile(file, {
          timeout: UPLOAD_TIMEOUT_MS,
          onUploadProgress: (event) =>
            setProgress({ ...position, fileProgress: event.progress ?? 0 }),
        });
        setResults((previousResults) => [...previousResults, ...fileResults]);
      }
    },
  });

  return { uploadFiles: mutation.mutate, progress: mutation.isPending ? progress : null, results };
}
