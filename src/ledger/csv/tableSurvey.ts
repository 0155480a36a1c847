import {memoizeByIdentity} from '../collections';
import {detectDateOrder} from './cellDates';
import {unescapeCellText} from './cellText';
import type {ColumnIndexes} from './columns';
import {getCell, isTotalRow, type CsvTable} from './csvTable';

const NONZERO_DIGIT = /[1-9１-９]/;

function collectSurvey(table: CsvTable, columns: ColumnIndexes) {
  const dateCells = new Set<string>();
  const untypedVenueCells = new Set<string>();
  let hasBlankVenue = false;

  table.dataRows.forEach(row => {
    const hasAmount = NONZERO_DIGIT.test(
      getCell(row, columns.bought) + getCell(row, columns.payout),
    );
    if (!hasAmount || isTotalRow(row, columns)) {
      return;
    }
    const venueCell = getCell(row, columns.venue);
    dateCells.add(getCell(row, columns.date));
    hasBlankVenue ||= venueCell === '';
    if (getCell(row, columns.raceType) === '') {
      untypedVenueCells.add(venueCell);
    }
  });

  return {
    dates: detectDateOrder(dateCells),
    hasBlankVenue,
    /** The venues of the rows that have no race type. A blank venue is an empty string. */
    untypedVenueNames: Array.from(untypedVenueCells, unescapeCellText),
  };
}

const getTableSurveys = memoizeByIdentity((table: CsvTable) =>
  memoizeByIdentity((columns: ColumnIndexes) => collectSurvey(table, columns)),
);

/** Finds what the rows leave undecided. It is cached, because each answer asks again. */
export function surveyTable(table: CsvTable, columns: ColumnIndexes) {
  return getTableSurveys(table)(columns);
}
