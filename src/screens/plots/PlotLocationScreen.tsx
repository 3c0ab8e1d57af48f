import {
  CommonActions,
  StackActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import { useMemo, useReducer, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LocationMap } from './LocationMap';
import { LocationStatus } from './LocationStatus';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { useDiscardGuard } from '../../components/form/useDiscardGuard';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { StackHeader } from '../../components/StackHeader';
import {
  canUndo,
  createLocationDraft,
  getDraftPoints,
  LOCATION_MODES,
  reduceLocationDraft,
  resolveLocationDraft,
  type LocationMode,
} from '../../domain/locationDraft';
import { getStartRegion } from '../../domain/plotRegions';
import type { PlotLocation } from '../../domain/plots';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useAppSelector } from '../../store/hooks';
import { selectActivePlots } from '../../store/recordSelectors';
import { selectUser } from '../../store/sessionSlice';
import { createThemedStyles } from '../../theme/ThemeContext';
import { spacing } from '../../theme/tokens';

/**
 * The result goes to the `pickedLocation` parameter of the route with `editorRouteKey`. Without that
 * key, a plot editor replaces this screen.
 */
type Props = StaticScreenProps<{
  plotId: string;
  location: PlotLocation;
  mode?: LocationMode;
  editorRouteKey?: string;
}>;

export function PlotLocationScreen({ route }: Props): ReactNode {
  const { plotId, location: initialLocation, mode: initialMode, editorRouteKey } = route.params;
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const bottomInset = useBottomInset();
  const user = useAppSelector(selectUser);
  const otherPlots = useAppSelector(selectActivePlots).filter(({ id }) => id !== plotId);
  const [draft, dispatch] = useReducer(
    reduceLocationDraft,
    createLocationDraft(initialLocation, initialMode),
  );
  const { location, errorKey } = useMemo(() => resolveLocationDraft(draft), [draft]);
  const { discardDialog, closeForm, closeFormWith } = useDiscardGuard(
    LOCATION_MODES.some((mode) => canUndo(draft, mode)),
  );

  function confirmLocation(): void {
    if (!editorRouteKey) {
      closeFormWith(
        StackActions.replace('PlotEditor', { recordId: plotId, pickedLocation: location }),
      );
      return;
    }
    // An unchanged polygon is not returned, or it would overwrite an area that the user corrected.
    const isSamePolygon = location?.polygon && isEqual(location.polygon, initialLocation.polygon);
    if (!isSamePolygon) {
      navigation.dispatch({
        ...CommonActions.setParams({ pickedLocation: location }),
        source: editorRouteKey,
      });
    }
    closeForm();
  }

  return (
    <Screen>
      <StackHeader title={t('plots.location.title')} />
      <View style={styles.modes}>
        <SegmentedControl
          label={t('plots.location.mode')}
          options={LOCATION_MODES.map((value) => ({ value, label: t(`plots.location.${value}`) }))}
          value={draft.mode}
          onChange={(mode) => dispatch({ type: 'setMode', mode })}
        />
      </View>
      <LocationMap
        initialRegion={getStartRegion(initialLocation, otherPlots, user)}
        draft={draft}
        isInvalid={errorKey !== undefined}
        otherPlots={otherPlots}
        dispatch={dispatch}
      />
      <View style={[styles.panel, { paddingBottom: bottomInset + spacing.md }]}>
        <LocationStatus
          mode={draft.mode}
          pointCount={getDraftPoints(draft).length}
          location={location}
          errorKey={errorKey}
          onClear={() => dispatch({ type: 'clear' })}
        />
        <ButtonRow>
          <Button
            label={t('common.undo')}
            icon="arrow-undo-outline"
            variant="secondary"
            disabled={!canUndo(draft)}
            onPress={() => dispatch({ type: 'undo' })}
          />
          <Button label={t('common.done')} disabled={!location} onPress={confirmLocation} />
        </ButtonRow>
      </View>
      {discardDialog}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  modes: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  panel: {
    gap: spacing.sm,
    padding: spacing.lg,
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.cardBorder,
  },
}));
