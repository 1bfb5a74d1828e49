/** Records what the session does with its services, independently of the engine's own state. */
export function observeSession({ services, store, timer, plan }) {
  const { audioSession, speechRecognizer, speechSynthesizer } = services;
  const { pause, resume } = audioSession;
  const { startRecognition } = speechRecognizer;
  const { speakUtterance } = speechSynthesizer;
  const { recordAttempt } = store;
  const cardTexts = plan.items.flatMap(({ pair }) => [pair.a, pair.b]);
  /** For each CORRECT or WRONG attempt, how the preceding recognition ended. */
  const gradedOutcomes = [];
  const operationsWithoutAudio = [];
  let recognitionOutcome = 'none';
  let isAudioPaused = false;

  function checkAudio(operation) {
    if (isAudioPaused || !audioSession.isActive()) operationsWithoutAudio.push(operation);
  }

  audioSession.pause = () => {
    isAudioPaused = true;
    pause();
  };

  audioSession.resume = async () => {
    const result = await resume();
    isAudioPaused = result !== 'active';
    return result;
  };

  speechSynthesizer.speakUtterance = (utterance, signal) => {
    if (cardTexts.includes(utterance.text)) checkAudio(`speak ${utterance.text}`);
    return speakUtterance(utterance, signal);
  };

  speechRecognizer.startRecognition = (request, listener) => {
    checkAudio('listen');
    recognitionOutcome = 'incomplete';
    let cancelSilenceTimeout = () => {};
    const recognition = startRecognition(request, {
      ...listener,
      onReady() {
        cancelSilenceTimeout = timer.scheduleCallback(() => (recognitionOutcome = 'complete'), 6000);
        listener.onReady();
      },
      onTranscripts(transcripts) {
        recognitionOutcome = 'complete';
        listener.onTranscripts(transcripts);
      },
      onFailure(failure) {
        recognitionOutcome = failure;
        listener.onFailure(failure);
      },
    });
    return {
      ...recognition,
      abort() {
        cancelSilenceTimeout();
        recognition.abort();
      },
    };
  };

  store.recordAttempt = (attempt) => {
    if (attempt.result !== 'SKIPPED') gradedOutcomes.push(recognitionOutcome);
    recognitionOutcome = 'none';
    return recordAttempt(attempt);
  };

  return { gradedOutcomes, operationsWithoutAudio };
}
