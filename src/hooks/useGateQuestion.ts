import { useState } from 'react';
import {
  addGateFailure,
  createGateQuestion,
  GATE_ANSWER_LENGTH,
  OPEN_GATE,
  type GateQuestion,
} from '../domain/gate';
import { useAppRuntime } from '../state/appRuntimeContext';
import { updateSettings } from '../state/recordActions';

interface GateQuestionControls {
  question: GateQuestion;
  answer: string;
  hasFailed: boolean;
  appendDigit: (digit: string) => void;
  eraseDigit: () => void;
  submitAnswer: () => void;
}

export function useGateQuestion(onPass: () => void): GateQuestionControls {
  const { recordStore } = useAppRuntime();
  const [question, setQuestion] = useState(() => createGateQuestion());
  const [answer, setAnswer] = useState('');
  const [hasFailed, setHasFailed] = useState(false);

  return {
    question,
    answer,
    hasFailed,
    // `Number` drops a leading zero, which would otherwise use up one of the digits.
    appendDigit: digit =>
      setAnswer(digits => String(Number(digits + digit)).slice(0, GATE_ANSWER_LENGTH)),
    eraseDigit: () => setAnswer(digits => digits.slice(0, -1)),
    submitAnswer() {
      if (Number(answer) === question.product) {
        updateSettings(recordStore, OPEN_GATE);
        onPass();
        return;
      }
      updateSettings(recordStore, addGateFailure(recordStore.getState().settings, new Date()));
      setQuestion(createGateQuestion(question));
      setAnswer('');
      setHasFailed(true);
    },
  };
}
