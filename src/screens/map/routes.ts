import { NearbyMapScreen } from './NearbyMapScreen';

export const mapScreens = {
  NearbyMap: NearbyMapScreen,
};
