import { NearbyMapScreen } from './NearbyMapScreen';
import { PlaceFormScreen } from './PlaceFormScreen';

export const mapScreens = {
  NearbyMap: NearbyMapScreen,
  PlaceForm: PlaceFormScreen,
};
