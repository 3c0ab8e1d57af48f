import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { InboxButton } from '../../components/notifications/InboxButton';
import { TabHeader } from '../../components/TabHeader';
import { getDayPeriod } from '../../domain/dayPeriods';
import { useNow } from '../../hooks/useClock';
import { useFormat } from '../../hooks/useFormat';
import { useAppSelector } from '../../store/hooks';
import { selectHasPulled } from '../../store/snapshotSlice';

type Props = { hasPlots: boolean };

export function HomeHeader({ hasPlots }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatWeekdayDate } = useFormat();
  const now = useNow();
  const isNewAccount = useAppSelector(selectHasPulled) && !hasPlots;

  return (
    <TabHeader
      overline={formatWeekdayDate(now)}
      title={t(`home.greetings.${isNewAccount ? 'welcome' : getDayPeriod(now)}`)}
      actions={<InboxButton />}
    />
  );
}
