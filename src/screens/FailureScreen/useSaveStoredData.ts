import {useServices} from '@context/ServicesContext';
import {useSaveFile} from '@hooks/useSaveFile';
import {mapInTimeSlices, type ProgressListener} from '@ledger/timeSlicing';

/** Returns a function that saves the stored keys and their unparsed values as one JSON object. */
export function useSaveStoredData(): () => Promise<boolean> {
  const {repository} = useServices();
  const saveFile = useSaveFile();

  async function writeTextParts(onProgress: ProgressListener): Promise<string[]> {
    const members = await mapInTimeSlices(
      Object.entries(await repository.readRawValues()),
      ([key, value], index) =>
        `${index === 0 ? '' : ','}${JSON.stringify(key)}:${JSON.stringify(value)}`,
      onProgress,
    );
    return ['{', ...members, '}'];
  }

  return () => saveFile({baseName: 'homestretch-stored-data', extension: 'json', writeTextParts});
}
