import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AccountSecurity } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { useAppSelector } from '../../../store/hooks';
import { selectUser } from '../../../store/sessionSlice';

type Props = { security: AccountSecurity };

export function SignInMethodsSection({ security }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { email, hasPassword } = useAppSelector(selectUser);
  const { providers, isCurrentPasswordRequired } = security;

  return (
    <Section title={t('account.security.methods')}>
      <RowGroup>
        {email !== null && (
          <ListRow
            leading={<IconTile icon="mail-outline" tone="watering" />}
            title={t('account.security.mailCode')}
            subtitle={email}
          />
        )}
        {email !== null && (
          <ListRow
            leading={<IconTile icon="key-outline" tone="primary" />}
            title={t(`account.password.${hasPassword ? 'change' : 'set'}`)}
            subtitle={t(`account.security.${hasPassword ? 'hasPassword' : 'noPassword'}`)}
            onPress={() => navigation.navigate('ChangePassword', { isCurrentPasswordRequired })}
          />
        )}
        {providers.map((provider) => (
          <ListRow
            key={provider}
            leading={<IconTile icon={`logo-${provider}`} />}
            title={t(`account.providers.${provider}`)}
            subtitle={t('account.security.linked')}
          />
        ))}
      </RowGroup>
      {email === null && (
        <AppText variant="caption" color="muted">
          {t('errors.email_required')}
        </AppText>
      )}
    </Section>
  );
}
