import singleLineCases from '../../tests/cases/single-line-text.json';
import { cleanMultilineText, cleanSingleLineText } from './textCleaning';

it.each(singleLineCases)('cleans one line with $name', ({ text, expected }) => {
  expect(cleanSingleLineText(text)).toBe(expected);
});

it('keeps the line breaks of multiline text', () => {
  expect(cleanMultilineText(' Late.\nJoined at Queluz.\n')).toBe('Late.\nJoined at Queluz.');
});

it('removes the code points that the server refuses', () => {
  expect(cleanMultilineText('La\u0000te\uD83D 🚌')).toBe('Late 🚌');
});
