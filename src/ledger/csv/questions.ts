import {RACE_TYPES, type RaceType} from '../types';
import {findCatalogVenue} from '../venueCatalog';
import {validateVenueName} from '../venues';
import type {DateOrder} from './cellDates';
import {parseRaceType} from './cellValues';
import {recognizeColumns, REQUIRED_FIELDS, type ColumnIndexes} from './columns';
import {getCell, type CsvTable} from './csvTable';
import {recognizeStatement} from './statementLayout';
import {surveyTable} from './tableSurvey';

/** What a file does not say, and the user decides in the preview. */
export interface CsvAnswers {
  readonly columns: ColumnIndexes;
  readonly dateOrder?: DateOrder;
  /** For rows without a venue. */
  readonly venueName: string;
  /** For rows without a race type. */
  readonly raceType?: RaceType | 'byVenue';
  readonly raceTypesByVenue: ReadonlyMap<string, RaceType>;
}

export interface CsvInput {
  readonly table: CsvTable;
  readonly answers: CsvAnswers;
}

export type CsvQuestion = {isAnswered: boolean} & (
  | {kind: 'column'; field: (typeof REQUIRED_FIELDS)[number] | 'venue'}
  | {kind: 'dateOrder'; exampleCell: string}
  | {kind: 'venue'}
  | {kind: 'raceType'; offersByVenue: boolean}
  | {kind: 'venueRaceType'; venueName: string}
);

/** Returns undefined for an unknown venue, and for one such as 川崎 that two race types have. */
export function inferRaceType(venueName: string): RaceType | undefined {
  const raceTypes = RACE_TYPES.filter(raceType => findCatalogVenue(raceType, venueName));
  return raceTypes.length === 1 ? raceTypes[0] : undefined;
}

export function createCsvInput(table: CsvTable): CsvInput {
  const columns = recognizeStatement(table.headers) ?? recognizeColumns(table.headers);
  // The header 競馬場 names the race type.
  const raceType =
    parseRaceType(getCell(table.headers, columns.venue).replace(/場$/, '')) ?? undefined;
  return {table, answers: {columns, venueName: '', raceType, raceTypesByVenue: new Map()}};
}

function listDateQuestions({table, answers}: CsvInput): CsvQuestion[] {
  const {ambiguousCell} = surveyTable(table, answers.columns).dates;
  return ambiguousCell === undefined
    ? []
    : [
        {
          kind: 'dateOrder',
          exampleCell: ambiguousCell,
          isAnswered: answers.dateOrder !== undefined,
        },
      ];
}

function listVenueQuestions(
  {table, answers}: CsvInput,
  recognizedColumns: ColumnIndexes,
): CsvQuestion[] {
  const questions: CsvQuestion[] = [];
  if (
    recognizedColumns.venue === undefined &&
    listFreeColumns({table, answers}, 'venue').length > 0
  ) {
    // Optional: the user can name one venue for every row instead.
    questions.push({kind: 'column', field: 'venue', isAnswered: true});
  }
  if (surveyTable(table, answers.columns).hasBlankVenue) {
    questions.push({kind: 'venue', isAnswered: validateVenueName(answers.venueName) === undefined});
  }
  return questions;
}

function listRaceTypeQuestions({table, answers}: CsvInput): CsvQuestion[] {
  const {untypedVenueNames} = surveyTable(table, answers.columns);
  if (untypedVenueNames.length === 0) {
    return [];
  }
  const unknownNames =
    answers.raceType === 'byVenue' ? untypedVenueNames.filter(name => !inferRaceType(name)) : [];
  return [
    {
      kind: 'raceType',
      offersByVenue: untypedVenueNames.length > 1,
      isAnswered: answers.raceType !== undefined,
    },
    ...unknownNames.map(venueName => ({
      kind: 'venueRaceType' as const,
      venueName,
      isAnswered: answers.raceTypesByVenue.has(venueName),
    })),
  ];
}

/** Returns the indexes of the columns that no field other than `field` uses. */
export function listFreeColumns({table, answers}: CsvInput, field: keyof ColumnIndexes): number[] {
  const usedIndexes = Object.values({...answers.columns, [field]: undefined});
  return table.headers.map((_header, index) => index).filter(index => !usedIndexes.includes(index));
}

/** Returns every question about `input`, answered or not. An answer can raise further ones. */
export function listQuestions(input: CsvInput): CsvQuestion[] {
  const {table, answers} = input;
  if (recognizeStatement(table.headers)) {
    return listDateQuestions(input);
  }
  const recognizedColumns = recognizeColumns(table.headers);
  const columnQuestions = REQUIRED_FIELDS.filter(
    field => recognizedColumns[field] === undefined,
  ).map((field): CsvQuestion => ({
    kind: 'column',
    field,
    isAnswered: answers.columns[field] !== undefined,
  }));
  if (columnQuestions.some(question => !question.isAnswered)) {
    return columnQuestions;
  }
  return [
    ...columnQuestions,
    ...listDateQuestions(input),
    ...listVenueQuestions(input, recognizedColumns),
    ...listRaceTypeQuestions(input),
  ];
}
