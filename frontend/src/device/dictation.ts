// Dictation for a text field. Words that were heard are always handed over, however listening ends.
import { useEffect, useRef, useState } from "react";
import { listen, type SpeechProblem } from "./speech";

interface State {
  listening: boolean;
  /** The phrase being spoken, not yet handed to `onPhrase`. */
  partial: string;
  problem: SpeechProblem | null;
}

const IDLE: State = { listening: false, partial: "", problem: null };

export function useDictation(onPhrase: (text: string) => void) {
  const [state, setState] = useState(IDLE);
  const session = useRef({ onPhrase, partial: "", close: () => {} });

  useEffect(() => {
    session.current.onPhrase = onPhrase;
  });
  useEffect(() => () => session.current.close(), []);

  function handOver(phrase: string): string {
    session.current.partial = "";
    if (phrase) session.current.onPhrase(phrase);
    return phrase;
  }

  function finish(problem: SpeechProblem | null): string {
    session.current.close();
    setState({ ...IDLE, problem });
    return handOver(session.current.partial);
  }

  function start() {
    finish(null);
    setState({ ...IDLE, listening: true });
    session.current.close = listen({
      onWords(text, final) {
        if (final) handOver(text || session.current.partial);
        else if (text) session.current.partial = text;
        setState({ ...IDLE, listening: true, partial: session.current.partial });
      },
      onEnd: finish,
    });
  }

  /** Hands over the unfinished phrase, and returns it for a caller that saves in the same tap. */
  const stop = () => finish(null);

  return { ...state, start, stop };
}
