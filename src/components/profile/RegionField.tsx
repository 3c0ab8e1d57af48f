import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CatalogPlaceholder } from './CatalogPlaceholder';
import { RegionSheet } from './RegionSheet';
import type { ProfileControl } from './useProfileForm';
import { api } from '../../api/generated';
import { getCountryName, getRegionName } from '../../domain/regions';
import { useLanguage } from '../../hooks/useLanguage';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radii, sizes, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Field } from '../form/Field';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

type Props = { control: ProfileControl };

export function RegionField({ control }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const {
    field: { value: region, onChange },
    fieldState: { error },
  } = useController({ control, name: 'region' });
  const { data, isError, refetch } = api.useListRegionsQuery(undefined, { refetchOnFocus: false });
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const label = t('onboarding.profile.region');
  const valueText = region
    ? `${getRegionName(region, language)}, ${getCountryName(region, language)}`
    : t('onboarding.profile.chooseRegion');

  return (
    <Field label={label} hint={t('onboarding.profile.regionHint')} errorKey={error?.message}>
      {data ? (
        <Touchable
          aria-label={`${label}, ${valueText}`}
          onPress={() => setIsSheetOpen(true)}
          style={[styles.select, error && styles.invalid]}
        >
          <Icon name="earth-outline" color="primary" />
          <AppText color={region ? 'text' : 'muted'} style={styles.value}>
            {valueText}
          </AppText>
          <Icon name="chevron-down" size={18} color="muted" />
        </Touchable>
      ) : (
        <CatalogPlaceholder catalog="regions" isError={isError} onRetry={refetch} />
      )}
      {data && isSheetOpen && (
        <RegionSheet
          regions={data.items}
          selectedRegion={region}
          onSelect={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  select: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.error, boxShadow: `inset 0 0 0 1px ${colors.error}` },
  value: { flex: 1 },
}));
