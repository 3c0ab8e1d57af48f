import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { api, type Coordinate } from '../../api/generated';
import { useDeviceLocation } from '../../hooks/useDeviceLocation';
import { describeError } from '../../i18n/describeError';

export type HomeLocationError = { message: string; isDenied: boolean };

/** Each command resolves to true once the server has stored the change. */
type HomeLocation = {
  isSaving: boolean;
  error?: HomeLocationError;
  saveCoordinate(coordinate: Coordinate | null): Promise<boolean>;
  saveDeviceLocation(): Promise<boolean>;
  removeLocation(): Promise<boolean>;
};

export function useHomeLocation(): HomeLocation {
  const { t } = useTranslation();
  const { isLocating, requestLocation } = useDeviceLocation();
  const [updateUser, { isLoading }] = api.useUpdateCurrentUserMutation();
  const [error, setError] = useState<HomeLocationError>();
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  async function saveCoordinate(coordinate: Coordinate | null): Promise<boolean> {
    const userUpdate = { homeLat: coordinate?.lat ?? null, homeLng: coordinate?.lng ?? null };
    const result = await updateUser({ userUpdate });
    if (result.error) setError({ message: describeError(t, result.error), isDenied: false });
    return !result.error;
  }

  async function saveDeviceLocation(): Promise<boolean> {
    setError(undefined);
    const result = await requestLocation();
    // Leaving while the position is pending cancels the request: a late fix must not be sent.
    if (!isMounted.current) return false;
    if (result.status === 'granted') return saveCoordinate(result.coordinate);

    setError({
      message: t(`onboarding.location.${result.status}`),
      isDenied: result.status === 'denied',
    });
    return false;
  }

  return {
    isSaving: isLocating || isLoading,
    error,
    saveCoordinate,
    saveDeviceLocation,
    removeLocation: () => saveCoordinate(null),
  };
}
