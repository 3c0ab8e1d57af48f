import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ReminderSheet } from './ReminderSheet';
import { Banner } from '../../../components/Banner';
import { useReminderPermission } from '../../../hooks/useReminderPermission';
import { useReminderPreference } from '../../../hooks/useReminderPreference';
import { useAppSelector } from '../../../store/hooks';
import { selectOpenTasks } from '../../../store/taskSelectors';

type Props = { today: string };

/** Offers reminders once there is a future task, until the permission has been answered. */
export function ReminderPrompt({ today }: Props): ReactNode {
  const { t } = useTranslation();
  const { permission } = useReminderPermission();
  const { isMuted } = useReminderPreference();
  const lastDueDate = useAppSelector((state) => selectOpenTasks(state).at(-1)?.dueDate ?? today);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      {permission === 'undetermined' && isMuted === false && lastDueDate > today && (
        <Banner
          tone="primary"
          icon="alarm-outline"
          message={t('planner.reminders.prompt')}
          action={{
            label: t('planner.reminders.promptAction'),
            onPress: () => setIsSheetOpen(true),
          }}
        />
      )}
      {isSheetOpen && <ReminderSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
