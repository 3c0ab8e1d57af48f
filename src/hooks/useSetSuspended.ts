import { useTranslation } from 'react-i18next';

import { useRequestFeedback } from './useRequestFeedback';
import { api, type PublicUser } from '../api/generated';

/** Lifting a suspension needs no confirmation, so its toast offers to undo it. */
export function useSetSuspended(): (user: PublicUser, isSuspended: boolean) => void {
  const { t } = useTranslation();
  const trackRequest = useRequestFeedback();
  const [suspendUser] = api.useSuspendUserMutation();
  const [liftSuspension] = api.useLiftSuspensionMutation();

  return function setSuspended(user, isSuspended) {
    const { id, displayName: name } = user;
    void trackRequest(isSuspended ? suspendUser({ id }) : liftSuspension({ id }), {
      message: t(`moderation.toasts.${isSuspended ? 'suspended' : 'lifted'}`, { name }),
      action: isSuspended
        ? undefined
        : { label: t('common.undo'), onPress: () => setSuspended(user, true) },
      staleTags: ['users'],
    });
  };
}
