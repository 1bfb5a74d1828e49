import { GERMAN_CATALOGUE } from './de/catalogue';
import { ENGLISH_CATALOGUE } from './en/catalogue';

const PLACEHOLDER_PATTERN = /\{\{.+?\}\}/g;

/** Replaces each message of `messages` with its sorted placeholders, formats included. */
function extractPlaceholders(messages) {
  if (typeof messages === 'string') return [...new Set(messages.match(PLACEHOLDER_PATTERN))].sort();
  return Object.fromEntries(Object.entries(messages).map(([key, value]) => [key, extractPlaceholders(value)]));
}

test('each German message has the placeholders of its English message', () => {
  expect(extractPlaceholders(GERMAN_CATALOGUE)).toEqual(extractPlaceholders(ENGLISH_CATALOGUE));
});
