import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import Papa from 'papaparse';
import { MOST_MEGABYTES, MOST_ROWS, UnreadableFile } from './limits.ts';
import { findColumns } from './words.ts';

export type Encoding = 'utf-8' | 'windows-1252';

const DELIMITERS = [',', ';', '\t', '|'];
/** How far down titles and remarks may push the header. */
const HEADER_ROWS = 30;

/** A file's rows below its header. `line` is the row's number in a spreadsheet. */
export async function readTable(file: Blob, encoding: Encoding) {
  if (file.size > MOST_MEGABYTES * 1024 * 1024) {
    throw new UnreadableFile(`A list can be up to ${MOST_MEGABYTES} MB. Split this one.`);
  }
  const text = textOf(new Uint8Array(await file.arrayBuffer()), encoding);
  const { delimiter, index, header, columns } = findHeader(text);

  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  if (errors[0]) {
    throw new UnreadableFile(
      `Row ${(errors[0].row ?? 0) + 1} has a quotation mark that is not closed properly. Save the list again from a spreadsheet.`,
    );
  }
  const rows = data
    .map((cells, place) => ({ line: place + 1, cells }))
    .slice(index + 1)
    // Some reports repeat the header on each page.
    .filter(({ cells }) => cells.some((cell) => cell.trim()) && cells.join() !== header.join());
  if (rows.length === 0) throw new UnreadableFile('This list has no rows below its header.');
  if (rows.length > MOST_ROWS) {
    const most = MOST_ROWS.toLocaleString('en');
    throw new UnreadableFile(`A list can have up to ${most} rows. Split this one.`);
  }
  return { header, columns, rows };
}

function textOf(bytes: Uint8Array, encoding: Encoding) {
  const text = legacyHookDecode(bytes, encoding);
  if (!text.trim()) throw new UnreadableFile('This file is empty.');
  // Workbooks and other binary files have one right at the start.
  if (text.slice(0, 16).includes('\0')) {
    throw new UnreadableFile('This is not a CSV file. In your spreadsheet, save it as CSV UTF-8.');
  }
  if (text.includes('\uFFFD') && encoding === 'utf-8') {
    throw new UnreadableFile(
      'Some letters in this file are not UTF-8. Save it as CSV UTF-8 or, if Excel saved it in a Western language, read it as it is.',
      true,
    );
  }
  // A list copied from a chat ends in the fence of its code block.
  return text.replace(/\r\n?/g, '\n').replace(/\n```\n*$/, '');
}

/** The row, and the delimiter, under which the most columns are known. */
function findHeader(text: string) {
  const [best] = DELIMITERS.flatMap((delimiter) =>
    Papa.parse<string[]>(text.slice(0, 20_000), { delimiter, newline: '\n', preview: HEADER_ROWS })
      .data.map((header, index) => ({ delimiter, index, header, columns: findColumns(header) }))
      .filter(({ columns }) => columns.has('subject')),
  ).sort((a, b) => b.columns.size - a.columns.size);
  if (best) return best;
  throw new UnreadableFile(
    'No column is called Subject or Task. Add a row that names the columns: Subject, Assignee, Status, Due date, Note.',
  );
}
