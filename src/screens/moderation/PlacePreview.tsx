import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ModeratedPlace } from '../../api/generated';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { joinDetails } from '../../domain/text';

type Props = { place: ModeratedPlace };

export function PlacePreview({ place: { kind, name, openingNote } }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <ListRow
        title={name}
        subtitle={joinDetails([t(`moderation.placeKinds.${kind}`), openingNote])}
        leading={<IconTile tone="primary" icon="location-outline" />}
      />
    </RowGroup>
  );
}
