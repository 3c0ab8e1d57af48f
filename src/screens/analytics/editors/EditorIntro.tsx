import type { ReactNode } from 'react';

import { CropImage } from '../../../components/art/CropImage';
import { ListRow } from '../../../components/ListRow';
import { TintedCard } from '../../../components/TintedCard';
import { useCropCatalog } from '../../../hooks/useCropCatalog';
import { sizes } from '../../../theme/tokens';

type Props = { crop: string; message: string };

export function EditorIntro({ crop, message }: Props): ReactNode {
  const { getCropName } = useCropCatalog();

  return (
    <TintedCard tone="primary">
      <ListRow
        leading={<CropImage cropId={crop} size={sizes.touchTarget} />}
        title={getCropName(crop)}
        subtitle={message}
      />
    </TintedCard>
  );
}
