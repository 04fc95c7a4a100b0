import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import {
  createSumChallenge,
  getSolution,
  type SumChallenge,
} from '../../domain/alarms/create-sum-challenge';
import { useNativeControls } from '../../ui/native-controls-context';
import { useServices } from '../app-state/use-services';

const MAX_DIGIT_COUNT = 3;

export interface SumChallengeState {
  challenge: SumChallenge;
  answer: string;
  wrongAnswerCount: number;
  appendDigit(digit: string): void;
  deleteDigit(): void;
  submitAnswer(): void;
}

/** A correct answer stays in the field, so that it can be submitted again if `onSolved` fails. */
export function useSumChallenge(onSolved: () => void): SumChallengeState {
  const { t } = useTranslation();
  const { randomSource } = useServices();
  const nativeControls = useNativeControls();
  const getInteger = (min: number, max: number): number => randomSource.getInteger(min, max);
  const [challenge, setChallenge] = useState(() => createSumChallenge(getInteger));
  const [answer, setAnswer] = useState('');
  const [wrongAnswerCount, setWrongAnswerCount] = useState(0);

  function submitAnswer(): void {
    if (Number(answer) === getSolution(challenge)) {
      onSolved();
      return;
    }
    const nextChallenge = createSumChallenge(getInteger, challenge);
    setChallenge(nextChallenge);
    setAnswer('');
    setWrongAnswerCount(wrongAnswerCount + 1);
    nativeControls.playHaptic('error');
    AccessibilityInfo.announceForAccessibility(
      `${t('ring.sum.wrong')} ${t('ring.sum.question', { ...nextChallenge })}`,
    );
  }

  return {
    challenge,
    answer,
    wrongAnswerCount,
    appendDigit: (digit) =>
      setAnswer((current) => String(Number(current + digit)).slice(0, MAX_DIGIT_COUNT)),
    deleteDigit: () => setAnswer((current) => current.slice(0, -1)),
    submitAnswer,
  };
}
