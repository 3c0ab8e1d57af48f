import type { StaticParamList } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { TabNavigator } from './TabNavigator';
import { selectOnboardingStep, type OnboardingStep } from '../auth/selectOnboardingStep';
import { achievementScreens } from '../screens/achievements/routes';
import { activityFormScreens } from '../screens/activityForm/routes';
import { analyticsScreens } from '../screens/analytics/routes';
import { communityScreens } from '../screens/community/routes';
import { importScreens } from '../screens/imports/routes';
import { logbookScreens } from '../screens/logbook/routes';
import { mapScreens } from '../screens/map/routes';
import { moderationScreens } from '../screens/moderation/routes';
import { notificationScreens } from '../screens/notifications/routes';
import {
  locationStepScreens,
  profileStepScreens,
  signInScreens,
} from '../screens/onboarding/routes';
import { plannerScreens } from '../screens/planner/routes';
import { plotScreens } from '../screens/plots/routes';
import { settingsScreens } from '../screens/settings/routes';
import { treatmentScreens } from '../screens/treatments/routes';
import { weatherScreens } from '../screens/weather/routes';
import { useAppSelector } from '../store/hooks';

function createStepCondition(step: OnboardingStep): () => boolean {
  return function useIsCurrentStep(): boolean {
    return useAppSelector(selectOnboardingStep) === step;
  };
}

// Forms are ordinary screens too, because toasts would appear behind a native modal.
export const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  groups: {
    SignIn: { if: createStepCondition('signIn'), screens: signInScreens },
    ProfileStep: { if: createStepCondition('profile'), screens: profileStepScreens },
    LocationStep: { if: createStepCondition('location'), screens: locationStepScreens },
    Main: {
      if: createStepCondition('done'),
      screens: {
        Tabs: TabNavigator,
        ...activityFormScreens,
        ...logbookScreens,
        ...plotScreens,
        ...plannerScreens,
        ...analyticsScreens,
        ...weatherScreens,
        ...notificationScreens,
        ...communityScreens,
        ...moderationScreens,
        ...mapScreens,
        ...achievementScreens,
        ...importScreens,
        ...treatmentScreens,
        ...settingsScreens,
      },
    },
  },
});

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StaticParamList<typeof RootStack> {}
  }
}
