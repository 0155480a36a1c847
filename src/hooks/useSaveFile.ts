import {useTranslation} from 'react-i18next';
import {useRunWithProgress} from '@context/ProgressContext';
import {useServices} from '@context/ServicesContext';
import {useShowToast} from '@context/ToastContext';
import {formatDateKey} from '@ledger/dates';
import type {ProgressListener} from '@ledger/timeSlicing';
import {useRunWithRetry} from './useRunWithRetry';

const MIME_TYPES = {json: 'application/json', csv: 'text/csv'};

interface FileRequest {
  /** The file is named `<baseName>-YYYYMMDD.<extension>`. */
  baseName: string;
  extension: keyof typeof MIME_TYPES;
  writeTextParts: (onProgress: ProgressListener) => Promise<string[]>;
}

/** Returns a function that lets the user save a file. It resolves with true after a confirmed save. */
export function useSaveFile(): (request: FileRequest) => Promise<boolean> {
  const {t} = useTranslation();
  const {clock, fileGateway} = useServices();
  const runWithProgress = useRunWithProgress();
  const runWithRetry = useRunWithRetry();
  const showToast = useShowToast();

  return async ({baseName, extension, writeTextParts}) => {
    const name = `${baseName}-${formatDateKey(clock.getCurrentTime()).replace(/-/g, '')}.${extension}`;

    async function prepareAndSave() {
      const preparedFile = await runWithProgress(t('backup.preparing'), async onProgress => {
        const textParts = await writeTextParts(onProgress);
        return fileGateway.prepareFile({name, mimeType: MIME_TYPES[extension], textParts});
      });
      // Outside the progress indicator, because the iOS share sheet may never report back.
      return preparedFile.save();
    }

    const outcome = await runWithRetry(prepareAndSave, {
      title: t('backup.failedTitle'),
      message: t('backup.failedMessage'),
    });
    const isSaved = outcome?.result === 'saved';
    if (isSaved) {
      showToast({message: t('backup.saved', {fileName: name})});
    }
    return isSaved;
  };
}
