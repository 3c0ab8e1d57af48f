import type { RootState } from '../store/types';

export type OnboardingStep = 'signIn' | 'profile' | 'location' | 'done';

/** Derived from stored state, so an interrupted onboarding resumes at the same step. */
export function selectOnboardingStep({ session, preferences }: RootState): OnboardingStep {
  if (!session) return 'signIn';
  if (!session.user.regionCode) return 'profile';
  return preferences.locationStepUserId === session.user.id ? 'location' : 'done';
}
