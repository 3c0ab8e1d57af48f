import { LocationSetupScreen } from './LocationSetupScreen';
import { ProfileSetupScreen } from './ProfileSetupScreen';
import { WelcomeScreen } from './WelcomeScreen';

export const signInScreens = {
  Welcome: WelcomeScreen,
};

export const profileStepScreens = {
  ProfileSetup: ProfileSetupScreen,
};

export const locationStepScreens = {
  LocationSetup: LocationSetupScreen,
};
