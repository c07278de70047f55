import { formatNit, type Language, type Statement, STATEMENT_LABELS } from '@cocuyo/core';
import { STATEMENT_COLUMNS } from '@cocuyo/core/schemas';
import { stringify } from 'csv-stringify/sync';
import type { VenueRow } from '../venues/tables';

/**
 * Excel with Colombian regional settings splits on semicolons, and reads UTF-8 only after a byte
 * order mark. Amounts are plain integers, which it reads as numbers in every locale.
 */
export function formatStatementCsv(
  venue: VenueRow,
  statement: Statement,
  language: Language,
): string {
  const labels = STATEMENT_LABELS[language];
  const rows = [
    [labels.venue, venue.name],
    ['NIT', formatNit(venue.taxId)],
    [labels.from, statement.from],
    [labels.to, statement.to],
    [labels.openingOwedCop, statement.openingOwedCop],
    [labels.closingOwedCop, statement.closingOwedCop],
    [],
    [labels.businessDate, ...STATEMENT_COLUMNS.map((column) => labels[column]), labels.owedCop],
    ...statement.lines.map((line) => [
      line.businessDate,
      ...STATEMENT_COLUMNS.map((column) => line[column]),
      line.owedCop,
    ]),
    [
      labels.total,
      ...STATEMENT_COLUMNS.map((column) => statement.totals[column]),
      statement.closingOwedCop,
    ],
  ];
  return stringify(rows, {
    bom: true,
    delimiter: ';',
    record_delimiter: 'windows',
    escape_formulas: true,
    // Unquoted, a bare line feed in a name would start a row, which could begin with a formula.
    quoted_match: /[\r\n]/,
  });
}
