import { type ImportPreview, importPreviewSchema, MAX_IMPORT_FILE_BYTES } from '@dueleaf/domain';
import { useEffect, useRef, useState } from 'react';

import type { FailureCode, RequestResult } from '../../../shared/api/requestResult';
import { uploadFile } from '../../../shared/api/uploadFile';
import { selectUser } from '../../../shared/offline/account/accountSelectors';
import type { LocalFile } from '../../../shared/services/files';
import { useServices } from '../../../shared/services/useServices';
import { useAppDispatch, useAppSelector } from '../../../shared/store/storeHooks';
import {
  type AnswerTexts,
  type ChoiceQuestion,
  mergeAnswers,
  mergeQuestions,
} from '../model/importAnswers';

interface FileContent {
  preview: ImportPreview;
  /** The answers that `preview` results from. */
  answers: AnswerTexts;
  questions: ChoiceQuestion[];
}

export interface ImportFile {
  /** Null until the server has read a file. */
  content: FileContent | null;
  isReading: boolean;
  failureCode: FailureCode | null;
  /** Reads the file that `getFile` resolves with, unless that is null. */
  openFile: (getFile: () => Promise<LocalFile | null>) => Promise<void>;
  /** Reads the last opened file again, without answers. */
  reopenFile: () => void;
  submitAnswers: (newAnswers: AnswerTexts) => void;
}

/** Uploads a file for its preview, and again with each answer. Calls `onRead` on each success. */
export function useImportFile(onRead: () => void): ImportFile {
  const dispatch = useAppDispatch();
  const { fileStore } = useServices();
  const ownerId = useAppSelector((state) => selectUser(state).id);
  const [openedFile, setOpenedFile] = useState<LocalFile | null>(null);
  const [content, setContent] = useState<FileContent | null>(null);
  const [isReading, setIsReading] = useState(false);
  const [failureCode, setFailureCode] = useState<FailureCode | null>(null);
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  useEffect(() => {
    if (openedFile) {
      return () => void fileStore.deletePickedFile(openedFile);
    }
  }, [openedFile, fileStore]);

  async function requestPreview(
    file: LocalFile,
    fields: AnswerTexts,
  ): Promise<RequestResult<ImportPreview>> {
    if (file.sizeBytes > MAX_IMPORT_FILE_BYTES) {
      return { error: { code: 'payload_too_large' } };
    }

    controllerRef.current = new AbortController();
    const upload = uploadFile<ImportPreview>({
      url: '/imports/preview',
      ownerId,
      fields,
      file,
      controller: controllerRef.current,
      responseSchema: importPreviewSchema.pick({ sheets: true }),
    });
    return dispatch(upload).catch(() => ({ error: { code: 'file_missing' } }));
  }

  async function readFile(file: LocalFile, answers: AnswerTexts): Promise<void> {
    setFailureCode(null);
    setIsReading(true);
    const { data: preview, error } = await requestPreview(file, answers);
    setIsReading(false);
    if (error) {
      setFailureCode(error.code);
      return;
    }

    const questions = mergeQuestions(content?.questions ?? [], preview.questions, answers);
    setContent({ preview, answers, questions });
    onRead();
  }

  async function openFile(getFile: () => Promise<LocalFile | null>): Promise<void> {
    const file = await getFile().catch(() => setFailureCode('file_missing'));
    if (file) {
      setOpenedFile(file);
      setContent(null);
      await readFile(file, {});
    }
  }

  function rereadFile(answers: AnswerTexts): void {
    if (openedFile && !isReading) {
      void readFile(openedFile, answers);
    }
  }

  return {
    content,
    isReading,
    failureCode,
    openFile,
    reopenFile: () => rereadFile({}),
    submitAnswers: (newAnswers) => rereadFile(mergeAnswers(content?.answers ?? {}, newAnswers)),
  };
}
