import AsyncStorage from '@react-native-async-storage/async-storage';
import { Appearance } from 'react-native';

import { createHttpClient } from '../../api/httpClient';
import type { Services } from '../types';
import { appleIdentityProvider } from './appleIdentityProvider';
import { clearMediaCaches } from './clearMediaCaches';
import { getApiUrl } from './getApiUrl';
import { googleIdentityProvider } from './googleIdentityProvider';
import { NativeDateTimeDialog } from './NativeDateTimeDialog';
import { nativeDocuments } from './nativeDocuments';
import { nativeDownloads } from './nativeDownloads';
import { NativeMapView } from './NativeMapView';
import { nativePhotoFiles } from './nativePhotoFiles';
import { nativeReminders } from './nativeReminders';
import { nativeSecureStore } from './nativeSecureStore';

export function createNativeServices(): Services {
  return {
    httpClient: createHttpClient(getApiUrl()),
    storage: AsyncStorage,
    secureStore: nativeSecureStore,
    photoFiles: nativePhotoFiles,
    documents: nativeDocuments,
    downloads: nativeDownloads,
    reminders: nativeReminders,
    identityProviders: { apple: appleIdentityProvider, google: googleIdentityProvider },
    clearMediaCaches,
    setNativeTheme: (theme) =>
      Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
    DateTimeDialog: NativeDateTimeDialog,
    MapView: NativeMapView,
  };
}
