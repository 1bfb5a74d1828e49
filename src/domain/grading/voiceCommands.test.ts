import { LANGUAGE_CODES } from '../languages/languages';

import { gradeTranscript } from './gradeTranscript.testSupport';
import { getCommandPhrase } from './voiceCommands';

describe.each(['SKIP', 'REPEAT', 'PAUSE', 'STOP', 'DONT_KNOW', 'REGRADE'])('%s', (command) => {
  test.each(LANGUAGE_CODES)('the hint in %s is recognized as the command', (language) => {
    const hint = getCommandPhrase(command, language);

    expect(gradeTranscript(language, 'xyz', hint)).toBe(command);
  });
});

test('the hint is in the given language', () => {
  expect(getCommandPhrase('REGRADE', 'de-AT')).toBe('ich hatte recht');
});

test('the hint for an unsupported language is English', () => {
  expect(getCommandPhrase('DONT_KNOW', 'sw-KE')).toBe("I don't know");
});
