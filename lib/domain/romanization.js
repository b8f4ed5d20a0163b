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
  եւ: 'ev',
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

// The customary spellings of family names that differ from their pronunciation. The most common is last,
// next to the given name.
const KOREAN_FAMILY_NAMES = new Map([
  ['권', 'gwon kwon'],
  ['김', 'gim kim'],
  ['노', 'roh noh'],
  ['류', 'yoo ryu'],
  ['리', 'lee ri'],
  ['림', 'lim rim'],
  ['박', 'pak park'],
  ['이', 'rhee yi lee'],
  ['임', 'im lim'],
  ['장', 'chang jang'],
  ['전', 'chun jeon'],
  ['정', 'chung jeong jung'],
  ['조', 'jo cho'],
  ['최', 'choe choi'],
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
