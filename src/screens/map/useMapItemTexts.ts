import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';

import { getUserName } from '../../components/community/getUserName';
import type { MapItem } from '../../domain/mapItems';
import { joinDetails } from '../../domain/text';
import { useCropCatalog } from '../../hooks/useCropCatalog';
import { useFormat } from '../../hooks/useFormat';

type MapItemTexts = Record<'getTitle' | 'getDetails' | 'getDistance', (item: MapItem) => string>;

/** The precision of an activity's public position. */
const GRID_SIZE_KM = 1;

export function useMapItemTexts(): MapItemTexts {
  const { t } = useTranslation();
  const { getCropName } = useCropCatalog();
  const { formatArea, formatMeasure, formatQuantity, formatShortDay } = useFormat();

  return {
    getTitle(item) {
      if (item.layer === 'plot') return item.plot.name;
      if (item.layer !== 'activity') return item.place.name;
      const { type, crop } = item.activity;
      return joinDetails([t(`common.activityTypes.${type}`), crop && getCropName(crop)]);
    },
    getDetails(item) {
      if (item.layer === 'plot') {
        const { areaM2, isLocationDefaulted } = item.plot;
        return joinDetails([
          t('map.ownPlot'),
          formatArea(areaM2),
          isLocationDefaulted && t('map.approximatePosition'),
        ]);
      }
      if (item.layer !== 'activity')
        return joinDetails([t(`map.placeKinds.${item.layer}`), item.place.openingNote]);
      const { author, isOwn, date, quantity, unit } = item.activity;
      return joinDetails([
        isOwn ? t('map.ownActivity') : getUserName(t, author),
        formatShortDay(parseISO(date)),
        quantity !== null && unit && formatQuantity(quantity, unit),
      ]);
    },
    getDistance: ({ layer, distanceKm }) =>
      layer === 'activity'
        ? `≈\u00a0${formatMeasure(Math.max(distanceKm, GRID_SIZE_KM), 'km', 0)}`
        : formatMeasure(distanceKm, 'km', distanceKm < 10 ? 1 : 0),
  };
}
