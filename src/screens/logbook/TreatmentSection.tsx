import { useNavigation } from '@react-navigation/native';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldRow } from './FieldRow';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { getEarliestHarvestDate } from '../../domain/harvestRestrictions';
import type { Activity } from '../../domain/records';
import { EMPTY_TREATMENT } from '../../domain/treatments';
import { useFormat } from '../../hooks/useFormat';
import { useTreatmentFormat } from '../../hooks/useTreatmentFormat';

type Props = { activity: Activity };

export function TreatmentSection({ activity }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatArea, formatDate } = useFormat();
  const { formatDose } = useTreatmentFormat();
  const isTreatment = activity.type === 'treatment';
  if (!isTreatment && !activity.treatment) return null;

  const treatment = activity.treatment ?? EMPTY_TREATMENT;
  const { treatedAreaM2, preHarvestIntervalDays: count } = treatment;
  const earliestHarvestDate = getEarliestHarvestDate(activity);
  const fields = [
    ['authorizationNumber', 'barcode-outline', treatment.authorizationNumber],
    ['target', 'bug-outline', treatment.target],
    ['treatedArea', 'scan-outline', treatedAreaM2 !== null && formatArea(treatedAreaM2)],
    ['dose', 'speedometer-outline', formatDose(activity)],
    ['growthStage', 'flower-outline', treatment.growthStage],
    [
      'preHarvestInterval',
      'hourglass-outline',
      count !== null && t('treatments.dayCount', { count }),
    ],
    [
      'earliestHarvest',
      'calendar-outline',
      earliestHarvestDate && formatDate(parseISO(earliestHarvestDate)),
    ],
  ] as const;

  return (
    <Section title={t('treatments.details')}>
      <RowGroup>
        {fields.map(([name, icon, value]) =>
          value ? (
            <FieldRow key={name} icon={icon} label={t(`treatments.fields.${name}`)} value={value} />
          ) : null,
        )}
        {isTreatment && (
          <ListRow
            icon="clipboard-outline"
            title={t('treatments.register.title')}
            onPress={() => navigation.navigate('TreatmentRegister', undefined, { pop: true })}
          />
        )}
      </RowGroup>
    </Section>
  );
}
