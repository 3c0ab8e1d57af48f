import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import { createHttpClient } from '../../api/httpClient';
import type { Services } from '../types';
import { getApiUrl } from './getApiUrl';
import { NativeDateTimeDialog } from './NativeDateTimeDialog';
import { nativeDownloads } from './nativeDownloads';
import { NativeMapView } from './NativeMapView';
import { nativePhotoFiles } from './nativePhotoFiles';
import { nativeReminders } from './nativeReminders';

export function createNativeServices(): Services {
  return {
    httpClient: createHttpClient(getApiUrl()),
    storage: AsyncStorage,
    secureStore: SecureStore,
    photoFiles: nativePhotoFiles,
    downloads: nativeDownloads,
    reminders: nativeReminders,
    DateTimeDialog: NativeDateTimeDialog,
    MapView: NativeMapView,
  };
}
