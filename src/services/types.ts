import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import type { AxiosInstance } from 'axios';
import type { ComponentType } from 'react';

export type KeyValueStorage = Pick<
  AsyncStorageStatic,
  'getItem' | 'setItem' | 'multiSet' | 'multiRemove' | 'getAllKeys'
>;

export type SecureStore = {
  getItemAsync(key: string): Promise<string | null>;
  setItemAsync(key: string, value: string): Promise<void>;
  deleteItemAsync(key: string): Promise<void>;
};

/** Photos kept on the phone until the entry that holds them has synced. */
export type PhotoFiles = {
  /** Converts the picked image to a JPEG of upload size and stores it under photoId. */
  importPhoto(
    photoId: string,
    image: { uri: string; width: number; height: number },
  ): Promise<void>;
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

/** What the entry point provides to the app. */
export type Services = {
  httpClient: AxiosInstance;
  storage: KeyValueStorage;
  secureStore: SecureStore;
  photoFiles: PhotoFiles;
  DateTimeDialog: ComponentType<DateTimeDialogProps>;
};
