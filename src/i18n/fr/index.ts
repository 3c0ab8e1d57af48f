import { activityForm } from './activityForm';
import { common } from './common';
import { errors } from './errors';
import { home } from './home';
import { logbook } from './logbook';
import { onboarding } from './onboarding';
import { plots } from './plots';
import { settings } from './settings';
import { validation } from './validation';

export const fr = {
  activityForm,
  common,
  errors,
  home,
  logbook,
  onboarding,
  plots,
  settings,
  validation,
};
