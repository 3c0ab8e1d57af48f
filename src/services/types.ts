import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import type { AxiosInstance } from 'axios';
import type { ComponentType, ReactElement, Ref } from 'react';

import type { AppConfig, Coordinate, Provider, ProviderSignInRequest } from '../api/generated';
import type { MapRegion } from '../domain/projection';
import type { Theme, ToneName } from '../theme/themes';

export type KeyValueStorage = Pick<
  AsyncStorageStatic,
  'getItem' | 'setItem' | 'multiGet' | 'multiSet' | 'multiRemove' | 'getAllKeys'
>;

export type SecureStore = {
  getItemAsync(key: string): Promise<string | null>;
  setItemAsync(key: string, value: string): Promise<void>;
  deleteItemAsync(key: string): Promise<void>;
};

export type PickedImage = { uri: string; width: number; height: number };

/** Photos kept on the phone until the entry that holds them has synced. */
export type PhotoFiles = {
  /** Converts the picked image to a JPEG of upload size and stores it under photoId. */
  importPhoto(photoId: string, image: PickedImage): Promise<void>;
  findPhotoUri(photoId: string): string | null;
  appendPhoto(formData: FormData, fieldName: string, photoId: string): void;
  deletePhoto(photoId: string): Promise<void>;
};

/** The picker is open while it is mounted. */
export type DateTimeDialogProps = {
  title: string;
  mode: 'date' | 'datetime';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  /** Called after onConfirm, and on cancel. */
  onClose: () => void;
};

export type MapPolygon = {
  id: string;
  /** Two points are drawn as a line, and fewer are not drawn. */
  points: Coordinate[];
  tone: ToneName;
  onPress?: () => void;
};

export type MapMarker = {
  id: string;
  coordinate: Coordinate;
  /** Read by screen readers. */
  label: string;
  /** Centered on `coordinate`. Android draws it as a bitmap, so it cannot hold controls. */
  children: ReactElement;
  onPress?: () => void;
  /** Makes the marker draggable. On a phone, a drag starts with a long press. */
  onDragEnd?: (coordinate: Coordinate) => void;
};

export type MapViewHandle = { moveCamera(region: MapRegion): void };

/** The map fills its parent. */
export type MapViewProps = {
  ref?: Ref<MapViewHandle>;
  /** Read by screen readers. */
  label: string;
  initialRegion: MapRegion;
  isSatellite?: boolean;
  /** When false, touches pass through to the parent. Defaults to true. */
  isInteractive?: boolean;
  polygons?: MapPolygon[];
  markers?: MapMarker[];
  /** Not called for a press on a marker. */
  onPress?: (coordinate: Coordinate) => void;
  onLongPress?: (coordinate: Coordinate) => void;
  /** Called with the visible region once the camera has stopped. */
  onRegionChange?: (region: MapRegion) => void;
};

/** `undetermined` means that the system can still show its prompt. */
export type ReminderPermission = 'granted' | 'undetermined' | 'denied';

export type Reminder = { date: Date; title: string; body: string };

/** Local notifications. Android shows `channelName` in the app's notification settings. */
export type Reminders = {
  getPermission(): Promise<ReminderPermission>;
  requestPermission(channelName: string): Promise<ReminderPermission>;
  /** `reminders` is ordered earliest first. Those beyond the system's limit are left out. */
  replaceReminders(reminders: Reminder[], channelName: string): Promise<void>;
  /** Removes both scheduled and delivered reminders. */
  clearReminders(): Promise<void>;
  /** Also calls `listener` for a press that launched the app. Returns the unsubscribe function. */
  addPressListener(listener: () => void): () => void;
};

type DownloadRequest = {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  signal: AbortSignal;
  /** `ratio` runs from 0 to 1. Not called for a response without a Content-Length. */
  onProgress: (ratio: number) => void;
};

/** Responses saved as files for the share sheet. Screens use them through useFileExport. */
export type Downloads = {
  /** `errorStatus` is the HTTP status, or null when the transfer failed or was aborted. */
  downloadFile(request: DownloadRequest): Promise<{ uri: string } | { errorStatus: number | null }>;
  /** Resolves when the share sheet closes. On iOS, also when a destination is canceled. */
  shareFile(file: { uri: string; fileName: string; mimeType: string }): Promise<void>;
  deleteDownloads(): Promise<void>;
};

export type SignInButtonProps = { onPress: () => void };

type ProviderCredential = Omit<ProviderSignInRequest, 'provider' | 'language'>;

export type IdentityProvider = {
  SignInButton: ComponentType<SignInButtonProps>;
  /** Whether this phone and this build support the provider. */
  isAvailable(config: AppConfig): Promise<boolean>;
  /** Opens the provider's sheet. Resolves to null on cancel, and rejects on any other failure. */
  requestCredential(config: AppConfig): Promise<ProviderCredential | null>;
};

/** `size` is in bytes, and absent when the file's provider does not give it. */
export type PickedDocument = { uri: string; name: string; size?: number };

/** Files that the user picks for an upload. */
export type Documents = {
  /** Resolves to a temporary copy of the file, or to null on cancel. */
  pickDocument(mimeTypes: string[]): Promise<PickedDocument | null>;
  appendDocument(formData: FormData, fieldName: string, file: PickedDocument): void;
  deleteDocument(file: PickedDocument): void;
};

/** The dependencies that the entry point injects into the app. */
export type Services = {
  httpClient: AxiosInstance;
  storage: KeyValueStorage;
  secureStore: SecureStore;
  photoFiles: PhotoFiles;
  documents: Documents;
  downloads: Downloads;
  reminders: Reminders;
  identityProviders: Record<Provider, IdentityProvider>;
  /** Deletes the cached images, and the copies that the photo and document pickers leave. */
  clearMediaCaches: () => Promise<void>;
  /** Applies the theme to what the system draws: dialogs, keyboards and the share sheet. */
  setNativeTheme: (theme: Theme['name'] | 'system') => void;
  DateTimeDialog: ComponentType<DateTimeDialogProps>;
  MapView: ComponentType<MapViewProps>;
};
