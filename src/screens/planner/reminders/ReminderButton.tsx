import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ReminderSheet } from './ReminderSheet';
import { IconButton } from '../../../components/IconButton';

export function ReminderButton(): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <IconButton
        icon="alarm-outline"
        label={t('planner.reminders.title')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <ReminderSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
