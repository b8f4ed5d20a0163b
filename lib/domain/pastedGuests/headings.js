// Column headings in English, Portuguese, Spanish, French, German, Italian and Dutch.
// Each pattern matches a whole heading without its case, accents, spaces and punctuation.
import { normalizeWords } from '../textMatching';

const PERSON = '(?:lead|main|primary)?(?:guest|customer|client|passenger|travell?er|participant|attendee)';
const OWNER = `(?:${PERSON}s?|lead|contact|pax|booking|your)?`;
const NUMBER = '(?:number|num|no|nr|nb|n|numero|nummer)';
const BOOKING = '(?:booking|order|reservation|confirmation|voucher|reserva|buchungs?|prenotazione)';
const REFERENCE = '(?:ref|reference|referencia|referenz|riferimento|id|code|codigo)';
const PEOPLE =
  '(?:pax|ppl|people|persons|guests|passengers|travell?ers|participants|attendees|seats|tickets|places|' +
  'pessoas|lugares|personas|plazas|personnes|personen|teilnehmer|gaste|persone)';
const PHONE =
  '(?:(?:tele|mobile|cell)?phone|mobile?|mob|cell|tel|telf|tlm|whatsapp|telefon[eo]?|telefoon|telemovel|' +
  'movil|celular|cellulare|portable|handy)';

const PATTERNS_BY_ROLE = {
  first_name: [
    `${OWNER}(?:first|given|middle|fore)(?:names?)?`,
    'primeironome|nomeproprio|prenom|vorname|voornaam',
  ],
  last_name: [
    `${OWNER}(?:last|family|sur)(?:names?)?`,
    'apelido|sobrenome|apellidos?|nomdefamille|nachname|familienname|cognome|achternaam',
  ],
  full_name: [
    `${OWNER}(?:full)?names?|(?:nameof)?${PERSON}`,
    '(?:nome|nombre|nom)(?:completo?)?|naam|cliente|gast|kunde',
  ],
  party_size: [
    `(?:total|anzahl|aantal|nombre|${NUMBER})?(?:of|de|di)?${PEOPLE}(?:count|total)?`,
    `(?:${NUMBER}in)?party|${NUMBER}ingroup|howmany(?:${PEOPLE}.*)?`,
    '(?:party|group)?size|(?:guest|head)?count|qty|quantity|quantidade|cantidad|anzahl|aantal',
  ],
  age_group: [
    `(?:${NUMBER}of)?(?:adult|child|children|kid|infant|baby|babies|teen|senior|youth|student)s?`,
    'adultos|criancas|ninos|adultes|enfants|erw|erwachsene|kinder|adulti|bambini|volwassenen|kinderen',
  ],
  phone: [`${OWNER}(?:${NUMBER}de)?${PHONE}${NUMBER}?`, `contact${NUMBER}`],
  booking_ref: [
    `(?:${BOOKING}|ticket)?${REFERENCE}${NUMBER}?`,
    `(?:${NUMBER}de)?${BOOKING}${NUMBER}?|ticket${NUMBER}|pnr|localizador`,
  ],
  remark: [
    `(?:${OWNER}|any|special|dietary|internal)(?:remark|note|comment|request|requirement|need)s?|diet(?:ary)?`,
    'allergies|obs|observa(?:cao|coes|ciones|tions)|notas?|comentarios?|remarques?|commentaires?',
    '(?:bemerkung|anmerkung|notiz|opmerking)(?:en)?',
  ],
};

const HEADING_RULES = Object.entries(PATTERNS_BY_ROLE).map(([role, patterns]) => ({
  role,
  pattern: new RegExp(`^(?:${patterns.join('|')})$`),
}));

const GENERIC_HEADING_PATTERN = new RegExp(`^${NUMBER}?$`);

function compactHeading(heading) {
  return normalizeWords(heading.replace(/\(.*\)/, '')).join('');
}

/** True for an empty heading, "#" or "Number", which leave the role to the values. */
export function isGenericHeading(heading) {
  return GENERIC_HEADING_PATTERN.test(compactHeading(heading));
}

/** Returns the column role that `heading` names, 'age_group' for a part of a party, or null. */
export function findHeadingRole(heading) {
  const compactText = compactHeading(heading);
  return HEADING_RULES.find(({ pattern }) => pattern.test(compactText))?.role ?? null;
}
