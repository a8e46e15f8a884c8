import {
  groupBleedingDays,
  ImportError,
  readImportFile,
  type DateOrder,
  type DateQuestion,
  type ImportContent,
  type PlannedRecord,
} from '@pcos/core';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useAccount } from '../../../account/account-context';
import type { PickedFile } from '../../../services/data-files';
import { useServices } from '../../../services/services-context';
import { useToday } from '../../../services/use-today';
import { previewImport } from './import-content';

export interface Preview {
  kind: 'preview';
  content: ImportContent;
  plan: PlannedRecord[];
}

type ContentReader = () => Promise<ImportContent | DateQuestion | null>;

export interface ImportSource {
  /** `null` until a source has been read, and after the picker is cancelled. */
  result: Preview | DateQuestion | null;
  isReading: boolean;
  /** In the user's words. */
  errorMessage: string | null;
  chooseFile: () => void;
  answerDateQuestion: (dateOrder: DateOrder) => void;
  /** Absent when the phone's health store has no period history. */
  readHealthStore?: () => void;
  clearResult: () => void;
}

function describeFailure(error: Error): string {
  if (error instanceof ImportError) return error.message;
  return "That couldn't be read. Try again, and if it's a file in cloud storage, download it first.";
}

/** Reads a file or the health store into a preview. The picked file stays open for its photos. */
export function useImportSource(): ImportSource {
  const account = useAccount();
  const { dataFiles, healthStore, createId } = useServices();
  const { readMenstrualFlow } = healthStore;
  const today = useToday();
  const file = useRef<PickedFile>(null);
  useEffect(() => () => file.current?.release(), []);

  const reading = useMutation({
    gcTime: 0,
    async mutationFn(readContent: ContentReader): Promise<ImportSource['result']> {
      const content = await readContent();
      if (content === null || content.kind === 'date_question') return content;
      const plan = await previewImport(account, { content, createId, shouldReplaceProfile: false });
      return { kind: 'preview', content, plan };
    },
  });

  async function readFile(dateOrder?: DateOrder): ReturnType<ContentReader> {
    return file.current && (await readImportFile(file.current, { today, dateOrder }));
  }

  async function readPickedFile(): ReturnType<ContentReader> {
    file.current?.release();
    file.current = await dataFiles.pickFile();
    return readFile();
  }

  return {
    result: reading.data ?? null,
    isReading: reading.isPending,
    errorMessage: reading.error && describeFailure(reading.error),
    chooseFile: () => reading.mutate(readPickedFile),
    answerDateQuestion: (dateOrder) => reading.mutate(() => readFile(dateOrder)),
    readHealthStore:
      readMenstrualFlow &&
      (() => reading.mutate(async () => groupBleedingDays(await readMenstrualFlow(), today))),
    clearResult: reading.reset,
  };
}
