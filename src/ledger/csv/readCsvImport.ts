import type {ImportSource} from '../importPlan';
import {scaleProgress, type ProgressListener} from '../timeSlicing';
import {createImportSource, type SourceContext} from './createImportSource';
import {CsvError} from './CsvError';
import type {CsvFileResult, CsvNotes} from './CsvFileResult';
import {listQuestions, type CsvInput} from './questions';
import {readSpreadsheet} from './readSpreadsheet';
import {readStatement} from './readStatement';
import {recognizeStatement} from './statementLayout';
import {surveyTable} from './tableSurvey';

interface CsvImport extends CsvNotes {
  readonly source: ImportSource;
}

function readInput(input: CsvInput, onProgress: ProgressListener): Promise<CsvFileResult> {
  const {table, answers} = input;
  const openQuestion = listQuestions(input).find(question => !question.isAnswered);
  if (openQuestion) {
    throw new Error(`Unanswered ${openQuestion.kind} question for ${table.fileName}`);
  }
  const dateOrder = surveyTable(table, answers.columns).dates.order ?? answers.dateOrder;
  const layout = recognizeStatement(table.headers);
  return layout
    ? readStatement(table, layout, dateOrder, onProgress)
    : readSpreadsheet(input, dateOrder, onProgress);
}

/** Two files with the same date and race type may hold the same bets, which would count twice. */
function checkOverlap(results: readonly CsvFileResult[]): void {
  const resultsByDay = new Map<string, CsvFileResult>();
  results.forEach(result => {
    result.drafts.forEach(({date, raceType}) => {
      const otherResult = resultsByDay.get(date + raceType);
      if (otherResult && otherResult !== result) {
        throw new CsvError({
          code: 'overlap',
          fileName: otherResult.fileName,
          otherFileName: result.fileName,
          value: date,
        });
      }
      resultsByDay.set(date + raceType, result);
    });
  });
}

/** Reads files that were picked together as one import. Throws CsvError or EntryLimitError. */
export async function readCsvImport(
  inputs: readonly CsvInput[],
  context: SourceContext,
  onProgress?: ProgressListener,
): Promise<CsvImport> {
  const results: CsvFileResult[] = [];
  const fractionPerFile = 0.5 / inputs.length;
  for (const input of inputs) {
    const start = results.length * fractionPerFile;
    results.push(await readInput(input, scaleProgress(onProgress, start, start + fractionPerFile)));
  }
  if (results.length > 1) {
    checkOverlap(results);
  }

  const drafts = results.flatMap(result => result.drafts);
  return {
    source: await createImportSource(drafts, context, scaleProgress(onProgress, 0.5, 1)),
    refundedBetCount: results.reduce((count, result) => count + result.refundedBetCount, 0),
    rowWithoutAmountCount: results.reduce(
      (count, result) => count + result.rowWithoutAmountCount,
      0,
    ),
    totalMismatches: results.flatMap(result => result.totalMismatches),
  };
}
