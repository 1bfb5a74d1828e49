import { gradeResponse, type GradeResult } from './gradeResponse';

/** Grades one `transcript` against the only `answer` of a translation list. */
export function gradeTranscript(language: string, answer: string, transcript: string): GradeResult {
  return gradeResponse({
    expectedAnswers: [answer],
    otherAnswers: [],
    transcripts: [transcript],
    language,
    isTranslation: true,
  });
}
