import { EmailAuthScreen } from './EmailAuthScreen';
import { LocationSetupScreen } from './LocationSetupScreen';
import { ProfileSetupScreen } from './ProfileSetupScreen';
import { WelcomeScreen } from './WelcomeScreen';

export const signInScreens = {
  Welcome: WelcomeScreen,
  EmailAuth: EmailAuthScreen,
};

export const profileStepScreens = {
  ProfileSetup: ProfileSetupScreen,
};

export const locationStepScreens = {
  LocationSetup: LocationSetupScreen,
};
