import { about } from './about';
import { account } from './account';
import { achievements } from './achievements';
import { activityForm } from './activityForm';
import { analytics } from './analytics';
import { common } from './common';
import { community } from './community';
import { errors } from './errors';
import { home } from './home';
import { imports } from './imports';
import { logbook } from './logbook';
import { map } from './map';
import { moderation } from './moderation';
import { notifications } from './notifications';
import { onboarding } from './onboarding';
import { planner } from './planner';
import { plots } from './plots';
import { settings } from './settings';
import { treatments } from './treatments';
import { validation } from './validation';
import { weather } from './weather';

export const fr = {
  about,
  account,
  achievements,
  activityForm,
  analytics,
  common,
  community,
  errors,
  home,
  imports,
  logbook,
  map,
  moderation,
  notifications,
  onboarding,
  planner,
  plots,
  settings,
  treatments,
  validation,
  weather,
};
