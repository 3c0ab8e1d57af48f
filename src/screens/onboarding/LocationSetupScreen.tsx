import clamp from 'lodash/clamp';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { StepHeader } from './StepHeader';
import { StepTitle } from './StepTitle';
import { Landscape } from '../../components/art/Landscape';
import { Button } from '../../components/Button';
import { FormScreen } from '../../components/form/FormScreen';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { HomeLocationBanner } from '../../components/profile/HomeLocationBanner';
import { useHomeLocation } from '../../components/profile/useHomeLocation';
import { RowGroup } from '../../components/RowGroup';
import { useAppDispatch } from '../../store/hooks';
import { preferencesChanged } from '../../store/preferencesSlice';
import { radii } from '../../theme/tokens';

const BENEFITS = [
  { name: 'weather', icon: 'rainy-outline', tone: 'watering' },
  { name: 'plots', icon: 'map-outline', tone: 'sowing' },
  { name: 'privacy', icon: 'lock-closed-outline', tone: 'fertilizing' },
] as const;

/** The illustration takes the height that the rest leaves, so that every benefit is in view. */
const HERO_HEIGHT = { min: 96, max: 240 };
const OTHER_CONTENT_HEIGHT = 560;

export function LocationSetupScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const heroHeight = clamp(
    useWindowDimensions().height - OTHER_CONTENT_HEIGHT,
    HERO_HEIGHT.min,
    HERO_HEIGHT.max,
  );
  const { isSaving, error, saveDeviceLocation } = useHomeLocation();

  function finishOnboarding(): void {
    dispatch(preferencesChanged({ locationStepUserId: null }));
  }

  async function finishWithLocation(): Promise<void> {
    if (await saveDeviceLocation()) finishOnboarding();
  }

  return (
    <FormScreen
      submitCount={0}
      header={<StepHeader step="location" />}
      footer={
        <>
          {error && <HomeLocationBanner error={error} />}
          <Button
            icon="navigate-outline"
            variant={error ? 'secondary' : 'primary'}
            label={error ? t('common.retry') : t('onboarding.location.allow')}
            isLoading={isSaving}
            onPress={finishWithLocation}
          />
          <Button
            variant={error ? 'primary' : 'plain'}
            label={t(`onboarding.location.${error ? 'continueWithout' : 'skip'}`)}
            onPress={finishOnboarding}
          />
        </>
      }
    >
      <StepTitle
        title={t('onboarding.location.title')}
        subtitle={t('onboarding.location.subtitle')}
      />
      <View style={[styles.hero, { height: heroHeight }]}>
        <Landscape style={StyleSheet.absoluteFill} />
        <IconTile tone="primary" size={72} isRound>
          <Icon name="location" size={40} color="primary" />
        </IconTile>
      </View>
      <RowGroup>
        {BENEFITS.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            leading={<IconTile icon={icon} tone={tone} />}
            title={t(`onboarding.location.benefits.${name}.title`)}
            subtitle={t(`onboarding.location.benefits.${name}.description`)}
          />
        ))}
      </RowGroup>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  hero: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.hero,
    overflow: 'hidden',
  },
});
