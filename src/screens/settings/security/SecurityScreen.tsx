import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DevicesSection } from './DevicesSection';
import { SignInMethodsSection } from './SignInMethodsSection';
import { api } from '../../../api/generated';
import { LoadError } from '../../../components/LoadError';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { SkeletonRows } from '../../../components/SkeletonRows';
import { StackHeader } from '../../../components/StackHeader';

export function SecurityScreen(): ReactNode {
  const { t } = useTranslation();
  const { data, error, refetch } = api.useGetAccountSecurityQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });

  function renderContent(): ReactNode {
    // An outdated device count would mislead, so an error replaces the earlier response.
    if (error) return <LoadError error={error} onRetry={refetch} />;
    if (!data) return <SkeletonRows rowCount={3} />;
    return (
      <>
        <SignInMethodsSection security={data} />
        <DevicesSection otherSessionCount={data.otherSessionCount} />
      </>
    );
  }

  return (
    <Screen>
      <StackHeader title={t('account.security.title')} />
      <ScrollContent>{renderContent()}</ScrollContent>
    </Screen>
  );
}
