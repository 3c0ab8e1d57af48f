import { PlotDetailScreen } from './PlotDetailScreen';
import { PlotEditorScreen } from './PlotEditorScreen';
import { PlotListScreen } from './PlotListScreen';

export const plotScreens = {
  PlotList: PlotListScreen,
  PlotDetail: PlotDetailScreen,
  PlotEditor: PlotEditorScreen,
};
