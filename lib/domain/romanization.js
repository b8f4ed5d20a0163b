import { convertToKatakana, createReplacer } from './textMatching';

const HANGUL_FULL_NAME_PATTERN = /(^|\s)([가-힣])(?=[가-힣]{2}(?![가-힣]))/g;

// The spellings of passports and bookings, where the library follows another standard.
const applyCommonSpellings = createReplacer({
  // Cyrillic
  х: 'kh',
  ц: 'ts',
  // Greek
  ου: 'ou',
  ού: 'ou',
  αυ: 'av',
  αύ: 'av',
  ευ: 'ev',
  εύ: 'ev',
  γγ: 'ng',
  χ: 'ch',
  // Armenian
  ու: 'u',
  և: 'ev',
  ռ: 'r',
  // Georgian
  ძ: 'dz',
  ღ: 'gh',
  ხ: 'kh',
  ც: 'ts',
  წ: 'ts',
  // Katakana
  シ: 'shi',
  ジ: 'ji',
  チ: 'chi',
  ツ: 'tsu',
  フ: 'fu',
  ッ: '',
});

// These family names are not written as they are pronounced.
const KOREAN_FAMILY_NAMES = new Map([
  ['김', 'kim'],
  ['이', 'lee'],
  ['박', 'park'],
  ['최', 'choi'],
  ['임', 'lim'],
]);

/** Writes a name in Latin letters. A Korean name of three syllables becomes a family name and a given name. */
export function romanizeName(name) {
  // The module builds its character table on load, so it loads at the first non-Latin name and not at app start.
  const { transliterate } = require('transliteration');

  const words = convertToKatakana(name.normalize('NFKC').toLowerCase())
    .replace(HANGUL_FULL_NAME_PATTERN, '$1$2 ')
    .split(/\s+/)
    .map((word) => KOREAN_FAMILY_NAMES.get(word) ?? applyCommonSpellings(word));
  // The library marks aspirated consonants with apostrophes, which would split a word.
  return transliterate(words.join(' ')).replace(/['`]/g, '');
}
