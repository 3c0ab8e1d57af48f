import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listGroupKinds, NOTIFICATION_GROUPS, NOTIFICATION_KINDS } from './notificationKinds';
import { useMutedKinds } from './useMutedKinds';
import { LoadError } from '../../components/LoadError';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Section } from '../../components/Section';
import { SettingIcon } from '../../components/SettingIcon';
import { SkeletonRows } from '../../components/SkeletonRows';
import { StackHeader } from '../../components/StackHeader';
import { SwitchRow } from '../../components/SwitchRow';
import { useAppSelector } from '../../store/hooks';
import { selectUser } from '../../store/sessionSlice';

export function NotificationSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { mutedKinds, error, refetch, toggleKind } = useMutedKinds();
  const { isModerator } = useAppSelector(selectUser);
  const groups = NOTIFICATION_GROUPS.filter((group) => group !== 'moderation' || isModerator);
  const placeholder = error ? <LoadError error={error} onRetry={refetch} /> : <SkeletonRows />;

  return (
    <Screen>
      <StackHeader title={t('notifications.settings.title')} />
      <ScrollContent>
        {mutedKinds
          ? groups.map((group) => (
              <Section key={group} title={t(`notifications.settings.groups.${group}`)}>
                <RowGroup>
                  {listGroupKinds(group).map((kind) => (
                    <SwitchRow
                      key={kind}
                      leading={
                        <SettingIcon
                          icon={NOTIFICATION_KINDS[kind].icon}
                          tone={NOTIFICATION_KINDS[kind].tone}
                        />
                      }
                      title={t(`notifications.kinds.${kind}.setting`)}
                      subtitle={t(`notifications.kinds.${kind}.settingHint`)}
                      value={!mutedKinds.includes(kind)}
                      onChange={() => void toggleKind(kind)}
                    />
                  ))}
                </RowGroup>
              </Section>
            ))
          : placeholder}
      </ScrollContent>
    </Screen>
  );
}
