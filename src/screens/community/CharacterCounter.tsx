import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { countCharacters } from '../../domain/postForm';
import { useFormat } from '../../hooks/useFormat';

type Props = { text: string; limit: number };

export function CharacterCounter({ text, limit }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const count = countCharacters(text);
  return (
    <AppText variant="caption" color={count > limit ? 'error' : 'muted'} align="right">
      {t('community.composer.counter', { number: formatNumber(count), limit: formatNumber(limit) })}
    </AppText>
  );
}
