import type { ReactNode } from 'react';

import { splitUnit } from './figureFormats';
import { AppText } from '../../../components/AppText';
import type { ToneName } from '../../../theme/themes';

type Props = { text: string; variant: 'figure' | 'display'; tone?: ToneName };

/** Shows a formatted figure on one line, with its unit smaller than its number. */
export function FigureText({ text, variant, tone }: Props): ReactNode {
  const { number, unit } = splitUnit(text);

  return (
    <AppText variant={variant} tone={tone} numberOfLines={1} adjustsFontSizeToFit>
      {number}
      {unit ? (
        <AppText variant={variant === 'display' ? 'section' : 'captionStrong'} tone={tone}>
          {unit}
        </AppText>
      ) : null}
    </AppText>
  );
}
