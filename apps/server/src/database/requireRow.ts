import { ApiError } from '@cocuyo/core';

/** Returns the first row, or throws `not_found` if there is none. */
export function requireRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) {
    throw new ApiError('not_found');
  }
  return row;
}
