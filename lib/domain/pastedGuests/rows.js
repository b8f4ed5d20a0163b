import Papa from 'papaparse';

import { cleanMultilineText, cleanSingleLineText } from '../textCleaning';

// An earlier delimiter wins a tie.
const DELIMITERS = ['\t', ';', '|', ',', '，', '،', ' - ', ' – '];
const SAMPLE_LINE_COUNT = 30;
const MAX_ROW_LINE_COUNT = 12;

const LINE_BREAK_PATTERN = /\r\n|[\r\n\v\u2028\u2029]/;
// A byte order mark, the markers of a quoted mail, and the bullet or number of a list item.
const LINE_PREFIX_PATTERN = /^\uFEFF?(?:> ?)* *(?:[•◦▪·]\s*|(?:[-–*]|\d{1,4}[.)]) +(?=[\p{L}\d"“]))?/u;
// The time and the sender of a copied chat message: "[09/01, 08:12] Inês: " or "09/01/2027, 08:12 - Inês: ".
const CHAT_PREFIX_PATTERN =
  /^\u200E?(?=.{0,14}\d:\d\d)(?:\[[\d\s/.,:apm-]+\]|[\d/.]{6,},? [\d\s:apm]+ -) [^\t,;:]+: /i;
// Papa Parse takes only a straight quote directly after the delimiter. Phone keyboards type curly quotes.
const CURLY_QUOTED_CELL_PATTERN = /(^|[\t;|,]) *[“„]([^“”]*)[”“] *(?=$|[\t;|,])/g;
const NUMERIC_CELL_PATTERN = /^[\s"+(]*\d[\d\s"().,-]*$/;
const CONTENT_PATTERN = /[\p{L}\p{N}]/u;

/** The right delimiter occurs in most lines, and puts numbers in cells of their own. */
function detectDelimiter(lines) {
  const sampleLines = lines.filter((line) => CONTENT_PATTERN.test(line)).slice(0, SAMPLE_LINE_COUNT);
  const scores = DELIMITERS.map((delimiter) => {
    const splitLines = sampleLines.filter((line) => line.includes(delimiter));
    const cells = splitLines.flatMap((line) => line.split(delimiter));
    return splitLines.length + cells.filter((cell) => NUMERIC_CELL_PATTERN.test(cell)).length;
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))];
}

function normalizeQuotes(line, delimiter) {
  return line
    .replace(CURLY_QUOTED_CELL_PATTERN, '$1"$2"')
    .split(delimiter)
    .map((part) => part.replace(/^ +"|" +$/g, '"'))
    .join(delimiter);
}

/**
 * Parses the row that starts at `lineIndex`. A quoted cell may span lines. Each row is parsed alone, so that
 * a quote that is never closed cannot consume the following rows.
 */
function parseRow(lines, lineIndex, delimiter) {
  for (let lineCount = 1; lineCount <= MAX_ROW_LINE_COUNT; lineCount += 1) {
    const text = lines.slice(lineIndex, lineIndex + lineCount).join('\n');
    const { data, errors } = Papa.parse(text, { delimiter, newline: '\n' });
    if (errors.length === 0) return { cells: data[0] ?? [], lineCount, hasUnclosedQuote: false };
    // A quote alone in the last cell is a ditto mark, which the next row's would close.
    if (errors.some(({ code }) => code !== 'MissingQuotes') || text.endsWith(`${delimiter}"`)) break;
  }
  const line = lines[lineIndex];
  return { cells: line.split(delimiter), lineCount: 1, hasUnclosedQuote: line.match(/"/g).length % 2 === 1 };
}

/**
 * Splits text into rows of cells, and omits the rows without a letter or digit.
 * A row keeps its `key` when other lines are edited.
 */
export function splitRows(text) {
  const lines = text
    .split(LINE_BREAK_PATTERN)
    .map((line) => line.replace(CHAT_PREFIX_PATTERN, '').replace(LINE_PREFIX_PATTERN, ''));
  const delimiter = detectDelimiter(lines);
  const normalizedLines = lines.map((line) => normalizeQuotes(line, delimiter));
  const countByContent = new Map();
  const rows = [];

  let lineIndex = 0;
  while (lineIndex < lines.length) {
    const { cells, lineCount, hasUnclosedQuote } = parseRow(normalizedLines, lineIndex, delimiter);
    const content = cleanMultilineText(cells.join('\t'));
    if (CONTENT_PATTERN.test(content)) {
      countByContent.set(content, (countByContent.get(content) ?? 0) + 1);
      const key = `${countByContent.get(content)} ${content}`;
      rows.push({ key, lineIndex, lineCount, cells: cells.map(cleanSingleLineText), hasUnclosedQuote });
    }
    lineIndex += lineCount;
  }
  return rows;
}

export function listFilledCells(row) {
  return row.cells.filter(Boolean);
}

export function removeRows(text, rows) {
  const lines = text.split(LINE_BREAK_PATTERN);
  for (const { lineIndex, lineCount } of rows) lines.fill(null, lineIndex, lineIndex + lineCount);
  return lines.filter((line) => line !== null).join('\n');
}
