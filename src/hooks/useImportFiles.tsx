import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {ImportSummarySheet} from '@components/organisms/importing/ImportSummarySheet';
import {useLedgerStore} from '@context/LedgerStoreContext';
import {useShowOverlay} from '@context/OverlayContext';
import {useRunWithProgress} from '@context/ProgressContext';
import {useServices} from '@context/ServicesContext';
import {isJsonFile, readBackup} from '@ledger/backup/readBackup';
import type {ImportFile} from '@ledger/ImportFile';
import type {ImportSource} from '@ledger/importPlan';
import type {PickedFile} from '@services/FileGateway';
import {describeImportError} from '@utils/describeImportError';
import {useCsvPreview} from './useCsvPreview';
import {useDialogs} from './useDialogs';
import {useRunWithRetry} from './useRunWithRetry';

/** Returns a function that runs an import from the file picker to the summary. */
export function useImportFiles(): () => Promise<void> {
  const {t} = useTranslation();
  const {fileGateway} = useServices();
  const {actions} = useLedgerStore();
  const {showError} = useDialogs();
  const showOverlay = useShowOverlay();
  const runWithProgress = useRunWithProgress();
  const runWithRetry = useRunWithRetry();
  const previewCsvFiles = useCsvPreview();
  const isRunning = useRef(false);

  function describeFiles(files: readonly ImportFile[]): string {
    return (files.length === 1 && files[0]?.name) || t('csv.fileCount', {count: files.length});
  }

  /** Resolves with undefined when there is nothing to import. */
  async function readSource(files: readonly ImportFile[]): Promise<ImportSource | undefined> {
    const [firstFile] = files;
    if (!firstFile) {
      return undefined;
    }
    const hasJsonFile = (await Promise.all(files.map(isJsonFile))).includes(true);
    if (!hasJsonFile) {
      return previewCsvFiles(files, describeFiles(files));
    }
    if (files.length > 1) {
      await showError({
        title: t('importing.severalBackupsTitle'),
        message: t('importing.severalBackupsMessage'),
      });
      return undefined;
    }
    return runWithProgress(t('importing.reading'), onProgress => readBackup(firstFile, onProgress));
  }

  async function storeSource(source: ImportSource, filesLabel: string): Promise<void> {
    const outcome = await runWithRetry(() =>
      runWithProgress(t('importing.saving'), () => actions.importEntries(source)),
    );
    if (outcome) {
      showOverlay('sheet', () => (
        <ImportSummarySheet filesLabel={filesLabel} plan={outcome.result} />
      ));
    }
  }

  return async () => {
    // The system picker rejects a second request while it is open.
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    let files: PickedFile[] = [];
    try {
      files = await fileGateway.pickFiles();
      const source = await readSource(files);
      if (source) {
        await storeSource(source, describeFiles(files));
      }
    } catch (error) {
      showError(describeImportError(error, t));
    } finally {
      await Promise.all(files.map(file => file.deleteCopy()));
      isRunning.current = false;
    }
  };
}
