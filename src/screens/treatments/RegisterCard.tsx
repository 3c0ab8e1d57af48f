import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActivityIcon } from '../../components/activity/ActivityIcon';
import { AppText } from '../../components/AppText';
import { CropImage } from '../../components/art/CropImage';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { PendingTag } from '../../components/PendingTag';
import { Tag } from '../../components/Tag';
import { Touchable } from '../../components/Touchable';
import { listHarvestRestrictions } from '../../domain/harvestRestrictions';
import type { Activity } from '../../domain/records';
import { joinDetails } from '../../domain/text';
import { EMPTY_TREATMENT, listMissingFields } from '../../domain/treatments';
import { useCropCatalog } from '../../hooks/useCropCatalog';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useToday';
import { useTreatmentFormat } from '../../hooks/useTreatmentFormat';
import { useAppSelector } from '../../store/hooks';
import { selectPlotsById } from '../../store/recordSelectors';
import { createThemedStyles } from '../../theme/ThemeContext';
import { spacing } from '../../theme/tokens';

type Props = { activity: Activity };

/** Opens the form that holds the first missing field, or the activity when it is complete. */
export function RegisterCard({ activity }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatArea, formatShortDay } = useFormat();
  const { formatDose, formatRestriction } = useTreatmentFormat();
  const { getCropName } = useCropCatalog();
  const { id, plotId, crop, product, at } = activity;
  const { authorizationNumber, treatedAreaM2, target } = activity.treatment ?? EMPTY_TREATMENT;
  const plot = useAppSelector((state) => selectPlotsById(state)[plotId]);
  const missingFields = listMissingFields(activity, plot);
  const [restriction] = listHarvestRestrictions([activity], useToday());

  function openRecord(): void {
    if (missingFields.length === 0) navigation.navigate('ActivityDetail', { activityId: id });
    else if (missingFields[0] === 'location')
      navigation.navigate('PlotEditor', { recordId: plotId });
    else navigation.navigate('ActivityForm', { recordId: id, showTreatmentDetails: true });
  }

  return (
    <Touchable onPress={openRecord} style={styles.item}>
      <Card isPadded={false}>
        <ListRow
          leading={
            <IconTile tone="treatment">
              {crop ? <CropImage cropId={crop} size={28} /> : <ActivityIcon type="treatment" />}
            </IconTile>
          }
          title={product ?? t('treatments.register.unnamedProduct')}
          subtitle={joinDetails([
            formatShortDay(new Date(at)),
            crop ? getCropName(crop) : t('common.wholePlot'),
            plot?.name,
          ])}
          trailing={
            <PendingTag
              recordId={id}
              fallback={<Icon name="chevron-forward" size={18} color="muted" />}
            />
          }
        />
        {restriction && (
          <View style={styles.restriction}>
            <Tag tone="warning" icon="hourglass-outline" label={formatRestriction(restriction)} />
          </View>
        )}
        {missingFields.length > 0 ? (
          <View style={[styles.footer, styles.warning]}>
            <AppText variant="caption" tone="warning" style={styles.details}>
              {t('treatments.register.missing', {
                fields: missingFields
                  .map((field) => t(`treatments.missingFields.${field}`))
                  .join(', '),
              })}
            </AppText>
            <AppText variant="label" tone="warning" style={styles.link}>
              {t('treatments.register.completeAction')}
            </AppText>
          </View>
        ) : (
          <>
            <Divider />
            <View style={styles.footer}>
              <AppText variant="caption" color="secondary" style={styles.details}>
                {joinDetails([
                  t('treatments.register.authorization', { number: authorizationNumber }),
                  formatArea(treatedAreaM2 ?? 0),
                  target,
                ])}
              </AppText>
              <AppText variant="label">{formatDose(activity)}</AppText>
            </View>
          </>
        )}
      </Card>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  item: { marginBottom: spacing.md },
  restriction: {
    alignItems: 'flex-start',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  warning: { backgroundColor: tones.warning.background },
  details: { flex: 1 },
  link: { textDecorationLine: 'underline' },
}));
