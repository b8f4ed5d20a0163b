// server/tourcheck/fields.py has the same rules, and tests/cases/single-line-text.json tests both.

// Control characters other than whitespace, and lone surrogates. The server stores neither.
const FORBIDDEN_PATTERN = /(?![\s\u0085])[\p{Cc}\p{Cs}]/gu;
// Soft hyphen, Hangul fillers, zero-width spaces, direction marks, byte order mark and object placeholders.
const INVISIBLE_PATTERN =
  /[\u00AD\u061C\u115F\u1160\u200B\u200E\u200F\u202A-\u202E\u2060-\u206F\u3164\uFEFF\uFFA0\uFFF9-\uFFFC]|\u034F|\u17B4|\u17B5/gu;
const WHITESPACE_PATTERN = /[\s\u0085\u2800]+/gu;
// Joiners, variation selectors and tags modify the preceding character, and none below U+0600 needs them.
const STRAY_MODIFIER_PATTERN =
  /(?<![\u0600-\u{10FFFF}])(?:[\u180B-\u180F]|[\u200C\u200D]|[\uFE00-\uFE0F]|[\u{E0000}-\u{E01EF}])+/gu;
// The scripts from Arabic to Myanmar, Khmer, Mongolian and emoji need joiners.
const STRAY_JOINER_PATTERN =
  /(?<![\uFE0F\u0600-\u109F\u1780-\u18AF\u2600-\u27BF\u{1F000}-\u{1FAFF}])[\u200C\u200D]/gu;

export function cleanMultilineText(text) {
  return text.replace(FORBIDDEN_PATTERN, '').replace(INVISIBLE_PATTERN, '').trim();
}

/** Removes invisible characters, and turns each run of whitespace and line breaks into one space. */
export function cleanSingleLineText(text) {
  return cleanMultilineText(text)
    .replace(WHITESPACE_PATTERN, ' ')
    .replace(STRAY_MODIFIER_PATTERN, '')
    .replace(STRAY_JOINER_PATTERN, '')
    .replace(WHITESPACE_PATTERN, ' ')
    .trim();
}
