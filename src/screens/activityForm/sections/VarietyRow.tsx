import { memo, useMemo, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ControlledTextBox } from '../../../components/form/ControlledTextBox';
import { ExpandableRow } from '../../../components/form/ExpandableRow';
import { InlineError } from '../../../components/form/InlineError';
import { SuggestionChips } from '../../../components/form/SuggestionChips';
import { listVarieties } from '../../../domain/activityHistory';
import type { Activity } from '../../../domain/records';
import type { FormControl } from '../useActivityForm';

type Props = { control: FormControl; history: Activity[] };

export const VarietyRow = memo(function VarietyRow({ control, history }: Props): ReactNode {
  const { t } = useTranslation();
  const crop = useWatch({ control, name: 'crop' });
  const { field, fieldState } = useController({ control, name: 'variety' });
  const varieties = useMemo(() => listVarieties(history, crop), [history, crop]);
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
});
