import { useMemo, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ControlledTextBox } from '../../../components/form/ControlledTextBox';
import { ExpandableRow } from '../../../components/form/ExpandableRow';
import { InlineError } from '../../../components/form/InlineError';
import { SuggestionChips } from '../../../components/form/SuggestionChips';
import { listVarieties } from '../../../domain/activityHistory';
import { useAppSelector } from '../../../store/hooks';
import { selectActivities } from '../../../store/recordSelectors';
import type { FormControl } from '../useActivityForm';

type Props = { control: FormControl };

export function VarietyRow({ control }: Props): ReactNode {
  const { t } = useTranslation();
  const activities = useAppSelector(selectActivities);
  const crop = useWatch({ control, name: 'crop' });
  const { field, fieldState } = useController({ control, name: 'variety' });
  const varieties = useMemo(() => listVarieties(activities, crop), [activities, crop]);
  const title = t('activityForm.variety.title');

  return (
    <ExpandableRow
      icon="pricetag-outline"
      title={title}
      summary={field.value.trim() || t('common.add')}
      hasError={fieldState.invalid}
    >
      <ControlledTextBox
        control={control}
        name="variety"
        aria-label={title}
        placeholder={t('activityForm.variety.placeholder')}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <InlineError errorKey={fieldState.error?.message} />
      <SuggestionChips suggestions={varieties} text={field.value} onSelect={field.onChange} />
    </ExpandableRow>
  );
}
