import { parse, type CsvError, type Options } from 'csv-parse/sync';
import { join } from 'node:path';
import type { Folder } from './folder';

const HEADER_WITHIN_ROWS = 10;
const DELIMITERS = [',', ';', '\t'];

export const AS_SPREADSHEETS_SAVE: Options = {
  bom: true,
  record_delimiter: ['\n', '\r\n', '\r'],
  relax_column_count: true,
  skip_empty_lines: true,
  skip_records_with_empty_values: true,
  trim: true,
};

interface Table {
  path: string;
  columns: string[];
  lineOf(index: number): number;
}

/** A record whose faults name its file, line and column. */
export class Row {
  constructor(
    private readonly table: Table,
    private readonly cells: string[],
    private readonly index: number,
  ) {}

  fault(cause: string): Error {
    return new Error(`${this.table.path}, line ${this.table.lineOf(this.index)}: ${cause}`);
  }

  /** Empty where the file lacks the column. */
  text(column: string): string {
    const at = this.table.columns.indexOf(column);
    return (at >= 0 && this.cells[at]) || '';
  }

  optional<T>(column: string, read: (text: string) => T): T | undefined {
    return this.text(column) ? this.read(column, read) : undefined;
  }

  read<T>(column: string, read: (text: string) => T): T {
    const text = this.text(column);
    if (!text) throw this.fault(`${column} is empty.`);
    try {
      return read(text);
    } catch (error) {
      throw this.fault(`${column} ${(error as Error).message}`);
    }
  }
}

function parseFile(path: string, bytes: Buffer, options: Options): string[][] {
  try {
    return parse(bytes, { ...AS_SPREADSHEETS_SAVE, ...options });
  } catch (error) {
    // The parser notices an open quote only at the next one, or at the end of the file.
    const { records, message } = error as CsvError;
    const line = records ? lineOf(path, bytes, { ...options, to: Number(records) }) + 1 : 1;
    throw new Error(`${path}, line ${line}: ${message.split(':')[0].toLowerCase()}.`);
  }
}

/** The line of the last record read. Counting lines triples the time to parse, so only a fault asks. */
function lineOf(path: string, bytes: Buffer, options: Options): number {
  let line = 0;
  parseFile(path, bytes, {
    ...options,
    on_record: (_, { lines }) => {
      line = lines;
      return null;
    },
  });
  return line;
}

/** The header is the first row that names the most of the columns known. Rows above it are titles. */
function findHeader(path: string, bytes: Buffer, known: string[]) {
  const candidates = DELIMITERS.flatMap(delimiter =>
    parseFile(path, bytes, { delimiter, to: HEADER_WITHIN_ROWS, relax_quotes: true, trim: false }).map(
      (cells, index) => {
        const columns = cells.map(cell =>
          cell
            .trim()
            .toLowerCase()
            .replace(/[\s-]+/g, '_'),
        );
        return { delimiter, index, columns, named: known.filter(name => columns.includes(name)).length };
      },
    ),
  );
  if (candidates.length === 0) throw new Error(`${path}, line 1: the file is empty.`);
  return candidates.reduce((best, next) => (next.named > best.named ? next : best));
}

function rowsOf(path: string, bytes: Buffer, needed: string[], optional: string[] = []): Row[] {
  const { delimiter, index: top, columns } = findHeader(path, bytes, [...needed, ...optional]);
  const table: Table = { path, columns, lineOf: index => lineOf(path, bytes, { delimiter, to: index + 1 }) };

  const header = new Row(table, columns, top);
  const missing = needed.filter(name => !columns.includes(name));
  if (missing.length > 0) throw header.fault(`the header lacks ${missing.join(', ')}.`);
  const repeated = columns.find((name, at) => name && columns.indexOf(name) < at);
  if (repeated) throw header.fault(`the header has ${repeated} twice.`);

  return parseFile(path, bytes, { delimiter })
    .slice(top + 1)
    .map((cells, i) => {
      const row = new Row(table, cells, top + 1 + i);
      if (cells.some((cell, at) => cell && at >= columns.length)) {
        throw row.fault(`${cells.length} values are under ${columns.length} columns.`);
      }
      return row;
    });
}

export function readTable(folder: Folder, file: string, needed: string[]): Row[] {
  const [path, bytes] = [join(folder.path, file), folder.read(file)];
  if (!bytes) throw new Error(`${path}: the file is missing.`);
  return rowsOf(path, bytes, needed);
}

export function readOptionalTable(
  folder: Folder,
  file: string,
  needed: string[],
  optional?: string[],
): Row[] {
  const bytes = folder.read(file);
  return bytes ? rowsOf(join(folder.path, file), bytes, needed, optional) : [];
}
