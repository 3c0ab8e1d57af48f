import { Platform } from 'react-native';

import { AndroidDateTimeDialog } from './AndroidDateTimeDialog';
import { IosDateTimeDialog } from './IosDateTimeDialog';

export const NativeDateTimeDialog =
  Platform.OS === 'android' ? AndroidDateTimeDialog : IosDateTimeDialog;
