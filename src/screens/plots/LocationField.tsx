import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { PlotFormControl } from './usePlotForm';
import type { PlotKind } from '../../api/generated';
import { Field } from '../../components/form/Field';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { PlotThumbnail } from '../../components/plots/PlotThumbnail';
import { RowGroup } from '../../components/RowGroup';
import { getDefaultLocation } from '../../domain/plots';
import { calculateAreaM2 } from '../../domain/polygons';
import { useFormat } from '../../hooks/useFormat';
import { useAppSelector } from '../../store/hooks';
import { selectUser } from '../../store/sessionSlice';
import { sizes } from '../../theme/tokens';

type Props = { control: PlotFormControl; kind: PlotKind; onPress: () => void };

export function LocationField({ control, kind, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatArea } = useFormat();
  const user = useAppSelector(selectUser);
  const { value: location, onChange } = useController({ control, name: 'location' }).field;
  const { polygon, isLocationDefaulted } = location;

  function describeLocation(): { title: string; subtitle: string } {
    if (polygon) {
      const area = formatArea(calculateAreaM2(polygon));
      return {
        title: t('plots.editor.outlineSet'),
        subtitle: t('plots.editor.outlineHint', { area }),
      };
    }
    return isLocationDefaulted
      ? { title: t('plots.editor.setLocation'), subtitle: t('plots.editor.setLocationHint') }
      : { title: t('plots.location.pointSet'), subtitle: t('plots.editor.pointHint') };
  }

  const removeAction = {
    label: t('plots.editor.removeLocation'),
    onPress: () => onChange(getDefaultLocation(user)),
  };
  return (
    <Field
      label={t('plots.location.title')}
      action={isLocationDefaulted ? undefined : removeAction}
    >
      <RowGroup>
        <ListRow
          {...describeLocation()}
          leading={
            polygon ? (
              <PlotThumbnail polygon={polygon} kind={kind} size={sizes.control} />
            ) : (
              <IconTile
                tone="primary"
                icon={isLocationDefaulted ? 'map-outline' : 'location'}
                size={sizes.control}
              />
            )
          }
          onPress={onPress}
        />
      </RowGroup>
    </Field>
  );
}
