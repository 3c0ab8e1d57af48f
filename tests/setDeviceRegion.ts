import { useLocales } from 'expo-localization';

/** Sets the region of the device for the tests of the enclosing block. */
export function setDeviceRegion(regionCode: string) {
  const mock = jest.mocked(useLocales);
  const getDefaultLocales = mock.getMockImplementation()!;
  beforeEach(() => {
    mock.mockReturnValue([{ ...getDefaultLocales()[0], regionCode }]);
  });
  afterEach(() => {
    mock.mockImplementation(getDefaultLocales);
  });
}
