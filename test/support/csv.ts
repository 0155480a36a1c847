import {createCsvInput, listQuestions} from '@ledger/csv/questions';
import {readCsvImport} from '@ledger/csv/readCsvImport';
import {readCsvTable} from '@ledger/csv/readCsvTable';
import {getVenue} from '@ledger/venues';
import {createIdFactory} from './builders';
import {createPickedFile} from './fakeFiles';

/** Returns what the user sees of each entry: no ids or timestamps, and the venue by name. */
export function listVisibleFields({entries, venues}) {
  return entries.map(({id, venueId, createdAt, updatedAt, ...fields}) => ({
    ...fields,
    venueName: getVenue(venues, venueId).name,
  }));
}

async function readInput(file, answers) {
  const input = createCsvInput(await readCsvTable(file));
  const columns = {...input.answers.columns, ...answers.columns};
  return {...input, answers: {...input.answers, ...answers, columns}};
}

export async function readCsvFiles(files, {answers = {}, localVenues = []} = {}) {
  const inputs = await Promise.all(files.map(file => readInput(file, answers)));
  const result = await readCsvImport(inputs, {
    localVenues,
    createId: createIdFactory(),
    currentTime: new Date('2026-12-27'),
  });
  return {...result, entries: listVisibleFields(result.source)};
}

export function readCsv(content, options?) {
  return readCsvFiles([createPickedFile('bets.csv', content)], options);
}

export async function listOpenQuestions(content, answers = {}) {
  const input = await readInput(createPickedFile('bets.csv', content), answers);
  return listQuestions(input).filter(question => !question.isAnswered);
}
