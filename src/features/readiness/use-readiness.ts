import type { LucideIcon } from 'lucide-react-native';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { getProblems, type Problem } from '../../domain/get-problems';
import { useAppState } from '../app-state/use-app-state';

export interface Readiness {
  /** The most serious first. */
  problems: Problem[];
  tone: Problem['severity'] | 'success';
  icon: LucideIcon;
}

export function useReadiness(): Readiness {
  const problems = getProblems(useAppState((state) => state));
  const tone = problems[0]?.severity ?? 'success';
  return { problems, tone, icon: tone === 'success' ? ShieldCheck : ShieldAlert };
}
