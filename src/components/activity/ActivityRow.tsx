import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { sumCostsEur } from '../../domain/money';
import type { Activity } from '../../domain/records';
import { joinDetails } from '../../domain/text';
import { useCropCatalog } from '../../hooks/useCropCatalog';
import { useFormat } from '../../hooks/useFormat';
import { useAppSelector } from '../../store/hooks';
import { selectPlotsById } from '../../store/recordSelectors';
import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { PendingTag } from '../PendingTag';
import { ActivityTile } from './ActivityTile';
import { getHarvestKg } from '../../domain/units';

type Props = AccessibilityProps & {
  activity: Activity;
  /** `time` suits a list that is grouped by day. */
  dateStyle: 'time' | 'day';
  isPlotNameHidden?: boolean;
  onPress?: (activity: Activity) => void;
};

export const ActivityRow = memo(function ActivityRow({
  activity,
  dateStyle,
  isPlotNameHidden = false,
  onPress,
  ...rowProps
}: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { getCropName } = useCropCatalog();
  const plotName = useAppSelector((state) => selectPlotsById(state)[activity.plotId]?.name);

  const { type, crop, variety, quantity, unit, itemCount, laborMin, costs, note, photoUrls } =
    activity;
  const date = new Date(activity.at);
  const laborText = laborMin > 0 && format.formatDuration(laborMin);
  const amountText = quantity !== null && unit ? format.formatQuantity(quantity, unit) : laborText;
  const detailText = joinDetails([
    itemCount !== null && format.formatCountedWeight(itemCount, getHarvestKg(activity)),
    costs.length > 0 && format.formatMoney(sumCostsEur(costs)),
  ]);
  const indicators = (
    <View style={styles.indicators}>
      {note !== '' && <Icon name="document-text-outline" size={14} color="muted" />}
      {photoUrls.length > 0 && <Icon name="camera-outline" size={14} color="muted" />}
      {detailText !== '' && (
        <AppText variant="caption" color="muted" align="right" style={styles.detail}>
          {detailText}
        </AppText>
      )}
    </View>
  );

  return (
    <ListRow
      {...rowProps}
      onPress={onPress && (() => onPress(activity))}
      title={crop ? getCropName(crop) : t('common.wholePlot')}
      titleDetail={variety}
      subtitle={joinDetails([
        t(`common.activityTypes.${type}`),
        !isPlotNameHidden && plotName,
        dateStyle === 'time' ? format.formatTime(date) : format.formatShortDay(date),
      ])}
      numberOfLines={2}
      leading={<ActivityTile type={type} />}
      trailing={
        <View style={styles.amounts}>
          {amountText && <AppText variant="bodyStrong">{amountText}</AppText>}
          <PendingTag recordId={activity.id} fallback={indicators} />
        </View>
      }
    />
  );
});

const styles = StyleSheet.create({
  amounts: { alignItems: 'flex-end', maxWidth: '40%' },
  indicators: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  detail: { flexShrink: 1 },
});
