import { activityForm } from './activityForm';
import { analytics } from './analytics';
import { common } from './common';
import { errors } from './errors';
import { home } from './home';
import { logbook } from './logbook';
import { notifications } from './notifications';
import { onboarding } from './onboarding';
import { planner } from './planner';
import { plots } from './plots';
import { settings } from './settings';
import { validation } from './validation';
import { weather } from './weather';

export const fr = {
  activityForm,
  analytics,
  common,
  errors,
  home,
  logbook,
  notifications,
  onboarding,
  planner,
  plots,
  settings,
  validation,
  weather,
};
