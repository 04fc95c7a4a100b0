import { useLocalSearchParams } from 'expo-router';

import type { Meeting } from '../../domain/meeting';
import { useAppState } from '../app-state/use-app-state';

/** Returns the meeting that the route's `id` names, or undefined if there is none. */
export function useRouteMeeting(): Meeting | undefined {
  const { id } = useLocalSearchParams<{ id: string }>();
  return useAppState((state) => state.meetings.find((meeting) => meeting.id === id));
}
