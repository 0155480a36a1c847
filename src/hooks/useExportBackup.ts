import {useLedgerStore} from '@context/LedgerStoreContext';
import {useServices} from '@context/ServicesContext';
import {writeBackup} from '@ledger/backup/writeBackup';
import {useRunWithRetry} from './useRunWithRetry';
import {useSaveFile} from './useSaveFile';

export function useExportBackup(): () => Promise<void> {
  const {clock} = useServices();
  const store = useLedgerStore();
  const saveFile = useSaveFile();
  const runWithRetry = useRunWithRetry();

  return async () => {
    const {ledger} = store.state.getState();
    const exportedAt = clock.getCurrentTime().toISOString();
    const isSaved = await saveFile({
      baseName: 'ledger',
      extension: 'json',
      writeTextParts: onProgress => writeBackup(ledger, exportedAt, onProgress),
    });
    if (isSaved) {
      await runWithRetry(() => store.actions.recordExport(ledger, exportedAt));
    }
  };
}
