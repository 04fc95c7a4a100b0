import { useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import type { RingingMeeting } from '../../domain/alarms/get-ringing-meetings';
import type { Meeting } from '../../domain/meeting';
import { dismissAlarms, snoozeAlarms } from '../../services/alarms/answer-alarms';
import type { ServiceContext } from '../../services/service-context';
import { useServices } from '../app-state/use-services';
import { useJoinMeeting } from '../join/use-join-meeting';

/** Longer than a double tap, and shorter than the time that it takes to read a changed screen. */
const ANSWER_COOLDOWN_MS = 700;

/** It outlives the screen, which closes and opens again if an alarm fires just after an answer. */
const cooldownStartsMs = new WeakMap<ServiceContext, number>();

export interface RingAnswers {
  /** True if the latest Dismiss or Snooze could not be stored. */
  hasFailed: boolean;
  dismiss(): Promise<void>;
  snooze(): Promise<void>;
  join(meeting: Meeting): void;
}

function startCooldown(context: ServiceContext): void {
  cooldownStartsMs.set(context, context.clock.getNowMs());
}

/** Returns false during a cooldown. Otherwise it starts one and returns true. */
function acceptAnswer(context: ServiceContext): boolean {
  const elapsedMs = context.clock.getNowMs() - (cooldownStartsMs.get(context) ?? -Infinity);
  if (elapsedMs >= 0 && elapsedMs < ANSWER_COOLDOWN_MS) return false;
  startCooldown(context);
  return true;
}

/**
 * Answers the listed meetings. A touch that comes just after another answer, or just after
 * `alarmSetKey` changed, was aimed at other meetings and is ignored.
 */
export function useRingAnswers(
  ringingMeetings: readonly RingingMeeting[],
  alarmSetKey: string,
): RingAnswers {
  const context = useServices();
  const { t } = useTranslation();
  const joinMeeting = useJoinMeeting();
  const [hasFailed, setHasFailed] = useState(false);
  const listedMeetingIds = ringingMeetings.map(({ meetingId }) => meetingId);

  const previousKeyRef = useRef(alarmSetKey);
  useLayoutEffect(() => {
    if (previousKeyRef.current !== alarmSetKey) startCooldown(context);
    previousKeyRef.current = alarmSetKey;
  }, [context, alarmSetKey]);

  async function runAnswer(answerAlarms: typeof dismissAlarms): Promise<void> {
    if (!acceptAnswer(context)) return;
    const isStored = await answerAlarms(context, listedMeetingIds);
    setHasFailed(!isStored);
    if (!isStored) AccessibilityInfo.announceForAccessibility(t('ring.answerFailed'));
  }

  return {
    hasFailed,
    dismiss: () => runAnswer(dismissAlarms),
    snooze: () => runAnswer(snoozeAlarms),
    join(meeting) {
      if (acceptAnswer(context)) joinMeeting(meeting, listedMeetingIds);
    },
  };
}
