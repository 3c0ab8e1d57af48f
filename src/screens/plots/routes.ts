import { PlotDetailScreen } from './PlotDetailScreen';
import { PlotEditorScreen } from './PlotEditorScreen';
import { PlotListScreen } from './PlotListScreen';
import { PlotLocationScreen } from './PlotLocationScreen';

export const plotScreens = {
  PlotList: PlotListScreen,
  PlotDetail: PlotDetailScreen,
  PlotEditor: PlotEditorScreen,
  // The swipe-back gesture of iOS would compete with panning the map.
  PlotLocation: { screen: PlotLocationScreen, options: { gestureEnabled: false } },
};
