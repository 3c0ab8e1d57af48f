import { EmailAuthScreen } from './EmailAuthScreen';
import { LocationSetupScreen } from './LocationSetupScreen';
import { MailCodeScreen } from './MailCodeScreen';
import { ProfileSetupScreen } from './ProfileSetupScreen';
import { WelcomeScreen } from './WelcomeScreen';

export const signInScreens = {
  Welcome: WelcomeScreen,
  EmailAuth: EmailAuthScreen,
  MailCode: MailCodeScreen,
};

export const profileStepScreens = {
  ProfileSetup: ProfileSetupScreen,
};

export const locationStepScreens = {
  LocationSetup: LocationSetupScreen,
};
