import {useTranslation} from 'react-i18next';
import {CsvPreviewSheet} from '@components/organisms/importing/CsvPreviewSheet';
import {CsvQuestionsSheet} from '@components/organisms/importing/CsvQuestionsSheet';
import {useLedgerStore} from '@context/LedgerStoreContext';
import {useShowOverlay} from '@context/OverlayContext';
import {useRunWithProgress} from '@context/ProgressContext';
import {useServices} from '@context/ServicesContext';
import {createCsvInput, listQuestions, type CsvInput} from '@ledger/csv/questions';
import {readCsvImport} from '@ledger/csv/readCsvImport';
import {readCsvTable} from '@ledger/csv/readCsvTable';
import type {ImportFile} from '@ledger/ImportFile';
import {planImport, type ImportSource} from '@ledger/importPlan';
import type {ProgressListener} from '@ledger/timeSlicing';

async function readInputs(files: readonly ImportFile[], onProgress: ProgressListener) {
  const inputs: CsvInput[] = [];
  for (const file of files) {
    inputs.push(createCsvInput(await readCsvTable(file)));
    onProgress(inputs.length / files.length);
  }
  return {inputs, hasQuestions: inputs.some(input => listQuestions(input).length > 0)};
}

/** Returns a function that reads and previews CSV files. It resolves with undefined on a cancel. */
export function useCsvPreview() {
  const {t} = useTranslation();
  const {clock, createId} = useServices();
  const store = useLedgerStore();
  const showOverlay = useShowOverlay();
  const runWithProgress = useRunWithProgress();

  return async (
    files: readonly ImportFile[],
    filesLabel: string,
  ): Promise<ImportSource | undefined> => {
    const {inputs, hasQuestions} = await runWithProgress(t('importing.reading'), onProgress =>
      readInputs(files, onProgress),
    );
    const answeredInputs = hasQuestions
      ? await showOverlay<readonly CsvInput[]>('sheet', close => (
          <CsvQuestionsSheet initialInputs={inputs} onContinue={close} />
        ))
      : inputs;
    if (!answeredInputs) {
      return undefined;
    }

    const {csvImport, plan} = await runWithProgress(t('importing.reading'), async onProgress => {
      const {ledger} = store.state.getState();
      const context = {localVenues: ledger.venues, createId, currentTime: clock.getCurrentTime()};
      const result = await readCsvImport(answeredInputs, context, onProgress);
      return {csvImport: result, plan: await planImport(ledger, result.source, createId)};
    });
    return showOverlay<ImportSource>('sheet', close => (
      <CsvPreviewSheet
        filesLabel={filesLabel}
        plan={plan}
        notes={csvImport}
        onConfirm={() => close(csvImport.source)}
      />
    ));
  };
}
