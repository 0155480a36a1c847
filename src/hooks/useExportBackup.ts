import {useLedgerStore} from '@context/LedgerStoreContext';
import {useServices} from '@context/ServicesContext';
import {writeBackup} from '@ledger/backup/writeBackup';
import {useSaveFile} from './useSaveFile';
import {useUpdateSettings} from './useUpdateSettings';

export function useExportBackup(): () => Promise<void> {
  const {clock} = useServices();
  const store = useLedgerStore();
  const saveFile = useSaveFile();
  const updateSettings = useUpdateSettings();

  return async () => {
    const {ledger} = store.state.getState();
    const exportedAt = clock.getCurrentTime().toISOString();
    const isSaved = await saveFile({
      baseName: 'ledger',
      extension: 'json',
      writeTextParts: onProgress => writeBackup(ledger, exportedAt, onProgress),
    });
    if (isSaved) {
      await updateSettings({lastExportAt: exportedAt});
    }
  };
}
