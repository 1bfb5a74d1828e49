import { gradeResponse } from './gradeResponse';

const REQUEST = { expectedAnswers: ['bandage'], otherAnswers: [], language: 'en-US', isTranslation: true };

describe('similarity', () => {
  test('a similarity of exactly 0.8 is right', () => {
    expect(gradeResponse({ ...REQUEST, expectedAnswers: ['wheelchair'], transcripts: ['wheelshaer'] })).toBe('CORRECT');
  });

  test('a similarity of 0.78 is wrong', () => {
    expect(gradeResponse({ ...REQUEST, expectedAnswers: ['stretcher'], transcripts: ['stredsher'] })).toBe('WRONG');
  });

  test('a part of the answer is wrong', () => {
    expect(gradeResponse({ ...REQUEST, expectedAnswers: ['blood pressure'], transcripts: ['blood'] })).toBe('WRONG');
  });

  test('an unsupported language is graded by similarity', () => {
    const request = { ...REQUEST, language: 'sw-KE', expectedAnswers: ['hospitali'], transcripts: ['Hospitari'] };

    expect(gradeResponse(request)).toBe('CORRECT');
  });
});

describe('transcripts', () => {
  test('the third transcript counts', () => {
    expect(gradeResponse({ ...REQUEST, transcripts: ['banjo', 'bandit', 'bandage'] })).toBe('CORRECT');
  });

  test('the fourth transcript does not count', () => {
    expect(gradeResponse({ ...REQUEST, transcripts: ['banjo', 'bandit', 'band', 'bandage'] })).toBe('WRONG');
  });

  test('no transcript is wrong', () => {
    expect(gradeResponse({ ...REQUEST, transcripts: [] })).toBe('WRONG');
  });

  test('an empty transcript does not match an answer without letters', () => {
    expect(gradeResponse({ ...REQUEST, expectedAnswers: ['!'], transcripts: [''] })).toBe('WRONG');
  });
});

test('the cached synonyms of a translation do not apply to another kind of list', () => {
  const request = { ...REQUEST, expectedAnswers: ['gauze, tape'], transcripts: ['gauze'] };
  gradeResponse(request);

  expect(gradeResponse({ ...request, isTranslation: false })).toBe('WRONG');
});

describe('the rest of the list', () => {
  test('the answer of any pair with the same prompt is right', () => {
    const request = { ...REQUEST, expectedAnswers: ['bandage', 'association'], transcripts: ['association'] };

    expect(gradeResponse(request)).toBe('CORRECT');
  });

  test.each([
    ['en', 'plaster', 'Platter (dish); tray', 'platter'],
    ['ru', 'палата', 'пала́тка', 'палатка'],
    ['sr', 'болница', 'бојница', 'bojnica'],
  ])('a similar response that is another answer is wrong: %s %j, %j', (language, answer, otherAnswer, transcript) => {
    const request = { ...REQUEST, language, expectedAnswers: [answer], otherAnswers: [otherAnswer] };

    expect(gradeResponse({ ...request, transcripts: [transcript] })).toBe('WRONG');
  });

  test('another answer is found among thousands that contain it', () => {
    const otherAnswers = [...Array.from({ length: 5000 }, (_, index) => `platter ${index}`), 'platter'];

    expect(gradeResponse({ ...REQUEST, expectedAnswers: ['plaster'], otherAnswers, transcripts: ['platter'] })).toBe(
      'WRONG',
    );
  });

  test('a similar response that is only a part of another answer is right', () => {
    expect(gradeResponse({ ...REQUEST, otherAnswers: ['clean bandages'], transcripts: ['bandages'] })).toBe('CORRECT');
  });

  test('a homophone that is another answer is right', () => {
    const request = { ...REQUEST, expectedAnswers: ['vein'], otherAnswers: ['vain'], transcripts: ['vain'] };

    expect(gradeResponse(request)).toBe('CORRECT');
  });

  test('an exact response does not read the other answers', () => {
    const readProperty = jest.fn();

    gradeResponse({ ...REQUEST, otherAnswers: new Proxy([], { get: readProperty }), transcripts: ['bandage'] });

    expect(readProperty).not.toHaveBeenCalled();
  });
});

describe('commands', () => {
  test.each([
    ['en', 'Skip.', 'SKIP'],
    ['en', 'I don’t know', 'DONT_KNOW'],
    ['de', 'nochmal', 'REPEAT'],
    ['es', 'pausa', 'PAUSE'],
    ['ja', 'ストップ', 'STOP'],
    ['pl', 'miałam rację', 'REGRADE'],
    ['sr', 'ne znam', 'DONT_KNOW'],
  ])('a phrase of the answer language is a command: %s %j', (language, transcript, command) => {
    expect(gradeResponse({ ...REQUEST, language, transcripts: [transcript] })).toBe(command);
  });

  test.each(['de', 'tr', 'zh', 'sw'])('an English phrase is a command in %s', (language) => {
    expect(gradeResponse({ ...REQUEST, language, transcripts: ['I was right'] })).toBe('REGRADE');
  });

  test('a command can include "please"', () => {
    expect(gradeResponse({ ...REQUEST, language: 'de', transcripts: ['bitte wiederholen'] })).toBe('REPEAT');
  });

  test('a command inside a longer utterance is no command', () => {
    expect(gradeResponse({ ...REQUEST, transcripts: ['bus stop'] })).toBe('WRONG');
  });

  test('an exact answer wins over a command', () => {
    expect(gradeResponse({ ...REQUEST, expectedAnswers: ['to stop'], transcripts: ['stop'] })).toBe('CORRECT');
  });

  test('a command wins over a similar answer', () => {
    expect(gradeResponse({ ...REQUEST, expectedAnswers: ['repeal'], transcripts: ['repeat'] })).toBe('REPEAT');
  });

  test('a lower transcript does not stop the session', () => {
    expect(gradeResponse({ ...REQUEST, transcripts: ['top', 'stop'] })).toBe('WRONG');
  });
});
