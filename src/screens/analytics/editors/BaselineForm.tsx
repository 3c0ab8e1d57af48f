import { zodResolver } from '@hookform/resolvers/zod';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { EditorIntro } from './EditorIntro';
import { useMeasureInput } from './useMeasureInput';
import { api, type BaselineResponse, type BaselineUpdate } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { FormScreen } from '../../../components/form/FormScreen';
import { TextField } from '../../../components/form/TextField';
import { useDiscardGuard } from '../../../components/form/useDiscardGuard';
import { StackHeader } from '../../../components/StackHeader';
import { useShowToast } from '../../../hooks/useShowToast';
import { describeError } from '../../../i18n/describeError';
import { useFigureFormats } from '../figures/useFigureFormats';

type Props = { baseline: BaselineResponse };

export function BaselineForm({ baseline }: Props): ReactNode {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { formatAmount, formatUnitPrice } = useFigureFormats();
  const [setBaseline, { isLoading: isSaving }] = api.useSetBaselineMutation();
  const [resetBaseline, { isLoading: isResetting }] = api.useResetBaselineMutation();
  const costInput = useMeasureInput('€/kg', 'money');
  const waterInput = useMeasureInput('L/m²', 'quantity');
  const { crop, defaultCostPerKgEur, conventionalWaterLPerM2: ownWater } = baseline;
  const ownCost = baseline.isCostDefault ? null : baseline.conventionalCostPerKgEur;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(
      z.object({
        conventionalCostPerKgEur: costInput.createSchema(ownCost),
        conventionalWaterLPerM2: waterInput.createSchema(ownWater),
      }),
    ),
    defaultValues: {
      conventionalCostPerKgEur: costInput.formatInput(ownCost),
      conventionalWaterLPerM2: waterInput.formatInput(ownWater),
    },
  });
  const { discardDialog, closeForm } = useDiscardGuard(formState.isDirty);

  /** Without `baselineUpdate`, restores both defaults. */
  async function saveBaseline(baselineUpdate?: BaselineUpdate): Promise<void> {
    const { error } = await (baselineUpdate
      ? setBaseline({ crop, baselineUpdate })
      : resetBaseline({ crop }));
    if (error) {
      showToast({
        kind: 'error',
        message: t('common.sync.rejected', { reason: describeError(t, error) }),
      });
      return;
    }
    void notificationAsync(NotificationFeedbackType.Success);
    closeForm();
    showToast({ message: t('analytics.baseline.saved') });
  }

  return (
    <FormScreen
      header={<StackHeader title={t('analytics.baseline.title')} dismissAction="close" />}
      footer={
        <Button
          label={t('common.save')}
          isLoading={formState.isSubmitting}
          disabled={isResetting}
          onPress={handleSubmit(saveBaseline)}
        />
      }
      submitCount={formState.submitCount}
    >
      <EditorIntro crop={crop} message={t('analytics.baseline.intro')} />
      <Card>
        <TextField
          control={control}
          name="conventionalCostPerKgEur"
          label={t('analytics.baseline.cost')}
          hint={
            defaultCostPerKgEur === null
              ? t('analytics.baseline.customCostHint')
              : t('analytics.baseline.costHint', {
                  price: formatUnitPrice(defaultCostPerKgEur, 'kg'),
                })
          }
          icon="pricetag-outline"
          placeholder={costInput.formatInput(defaultCostPerKgEur)}
          suffix={costInput.symbol}
          inputMode="decimal"
          isLarge
        />
      </Card>
      <Card>
        <TextField
          control={control}
          name="conventionalWaterLPerM2"
          label={t('analytics.baseline.water')}
          hint={t('analytics.baseline.waterHint', {
            weeklyRate: formatAmount(baseline.defaultWeeklyWaterLPerM2, 'L/m²'),
          })}
          icon="water-outline"
          suffix={waterInput.symbol}
          inputMode="decimal"
          isLarge
        />
      </Card>
      {(ownCost !== null || ownWater !== null) && (
        <Button
          variant="secondary"
          label={t('analytics.baseline.reset')}
          isLoading={isResetting}
          disabled={isSaving}
          onPress={saveBaseline}
        />
      )}
      {discardDialog}
    </FormScreen>
  );
}
