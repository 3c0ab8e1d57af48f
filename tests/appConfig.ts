import type { AppConfig } from '../src/api/generated';

export const APP_CONFIG: AppConfig = {
  providers: ['apple', 'google'],
  googleWebClientId: 'web.apps.googleusercontent.com',
  googleIosClientId: 'ios.apps.googleusercontent.com',
  contactEmail: 'operator@example.com',
};
