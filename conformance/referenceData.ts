import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { parse } from 'csv-parse/sync';

export function getReferencePath(relativePath: string): string {
  const directory = process.env.REFERENCE_DATA_DIR;
  if (!directory) {
    throw new Error('REFERENCE_DATA_DIR is not set; it must name the reference data directory.');
  }
  return join(directory, relativePath);
}

/** Reads a CSV file with a header row from REFERENCE_DATA_DIR. */
export function readReferenceTable<Column extends string>(
  relativePath: string,
): Record<Column, string>[] {
  return parse<Record<Column, string>>(readFileSync(getReferencePath(relativePath)), {
    columns: true,
  });
}
