import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useId } from 'react';

import { readPastedSource } from '../../domain/import/importSource';
import { useServices } from '../../services';

import { findIncomingFileUrl } from './incomingFiles';
import { readImportInput, type ImportInput } from './readImportInput';

/** Reads what is to be imported: the incoming file that the route names, a picked file or pasted text. */
export function useImportInput(incomingFileIndex: string | undefined) {
  const { fileService, deserializeDatabase } = useServices();
  const queryClient = useQueryClient();
  const mutationKey = ['importInput', useId()];
  const reading = useMutation({
    mutationKey,
    mutationFn: (readInput: () => Promise<ImportInput | null>) => readInput(),
  });
  const { mutate: startReading } = reading;
  const input: ImportInput | null = reading.isError ? { kind: 'unreadable' } : (reading.data ?? null);

  useEffect(() => {
    const url = findIncomingFileUrl(incomingFileIndex);
    if (url) startReading(async () => readImportInput(await fileService.openIncomingUrl(url), deserializeDatabase));
  }, [incomingFileIndex, startReading, fileService, deserializeDatabase]);

  function readPickedFile() {
    // A second call would fail while the picker is open, and its failure would replace the picked file.
    if (queryClient.isMutating({ mutationKey })) return;
    startReading(async () => {
      const openResult = await fileService.pickFile();
      return openResult.kind === 'cancelled' ? null : readImportInput(openResult, deserializeDatabase);
    });
  }

  return {
    input,
    /** Changes with each read. A fast read replaces `input` without a render in which `isReading` is true. */
    inputKey: reading.submittedAt,
    isReading: reading.isPending,
    readPickedFile,
    readText: (text: string) => startReading(async () => readPastedSource(text)),
    clearInput: reading.reset,
  };
}
