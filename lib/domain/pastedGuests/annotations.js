// Recognizes the text around a list. Greetings and sign-offs are in the languages of headings.js.
import { normalizeWords } from '../textMatching';
import { findHeadingRole } from './headings';
import { listFilledCells } from './rows';

const MONTH = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(?:r?uary|ch|il|e|y|ust|t|t?ember|ober)?';
const TITLE_PATTERNS = [
  /^(?:mon|tues|wednes|thurs|fri|satur|sun)day(?: morning| afternoon| evening)?$/i,
  /[:!]$|^(?:#|\/\/) |^sep=|^\*[^*]+\*|^Pick-?up | pick-?up\b/,
  /^(?:\S+ ){3,}\p{Ll}{3,}\.$/u,
  // A sentence without a period. A name has a capital after its first word, or none at all.
  /^\p{Lu}\p{Ll}+(?: \p{Ll}+){3,}$/u,
  /\b(?:(?:guest|wait|waiting) ?list|bookings|reservations|manifest|exported|report|page \d)\b/i,
  new RegExp(
    `\\b(?:\\d\\d?(?:st|nd|rd|th)? ${MONTH}|${MONTH} \\d+|\\d+[-/.]\\d+[-/.]\\d+|\\d\\d?:\\d\\d)\\b`,
    'i',
  ),
];
const MAIL_HEADER_PATTERN = /^(?:from|sent|to|cc|subject): /i;
const GREETINGS = [
  'hi|hello|dear|good (?:morning|afternoon|evening)',
  'olá|bom dia|boa (?:tarde|noite)|hola|buenos d[ií]as|buenas tardes|bonjour|bonsoir',
  'hallo|guten (?:morgen|tag|abend)|sehr geehrter?|ciao|buongiorno|buonasera|goedemorgen',
];
const GREETING_PATTERN = new RegExp(`^(?:${GREETINGS.join('|')})(?:[ ,]|$)`, 'i');
const SIGN_OFFS = [
  '(?:many )?thanks|thank you|(?:kind |best |warm )?regards|best wishes|cheers|sincerely|sent from my .*',
  '(?:muito )?obrigad[ao]|(?:(?:com os )?melhores )?cumprimentos|atenciosamente|(?:muchas )?gracias|saludos',
  'un (?:saludo|abrazo)|merci|(?:bien )?cordialement|danke|vielen dank|(?:mit )?\\S+ grü(?:ß|ss)en?',
  'grazie|(?:cordiali )?saluti|bedankt|(?:met vriendelijke )?groet(?:en)?',
];
const SIGN_OFF_PATTERN = new RegExp(`^(?:${SIGN_OFFS.join('|')})[.!,]?$`, 'i');
const TOTAL_PATTERN =
  /^(?:grand |sub)?(?:totals?|sum|summe|gesamt|totale|totaal)(?:$|:| \d| pax| people| guests)/i;

/** True when a cell is a number that can be a party size. */
export function hasCountCell(row) {
  return row.cells.some((cell) => /^\d\d?$/.test(cell));
}

export function isSignOff(row) {
  const cells = listFilledCells(row);
  // Beside other cells, "Best" is a last name.
  return cells.join() === 'Best' || (SIGN_OFF_PATTERN.test(cells[0]) && !hasCountCell(row));
}

function isTitleText(text, tourWords) {
  if (TITLE_PATTERNS.some((pattern) => pattern.test(text)) || findHeadingRole(text)) return true;
  const words = normalizeWords(text);
  return tourWords.length > 0 && tourWords.every((word) => words.includes(word));
}

/** True for a title, a total, a repeated header, or a mail's header, greeting or sign-off. */
export function isAnnotation(row, header, tourWords) {
  const [firstCell, ...otherCells] = listFilledCells(row);
  if (TOTAL_PATTERN.test(firstCell) || MAIL_HEADER_PATTERN.test(firstCell) || isSignOff(row)) return true;
  if (GREETING_PATTERN.test(firstCell) && !hasCountCell(row)) return true;
  return otherCells.length === 0
    ? isTitleText(firstCell, tourWords)
    : row.cells.join() === header?.cells.join();
}
