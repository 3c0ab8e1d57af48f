import type { ReactNode } from 'react';

import { ListRow } from './ListRow';
import type { MenuItem } from './MenuSheet';

type Props = {
  item: MenuItem;
  /** Called before the item's onPress. */
  onClose: () => void;
};

export function MenuRow({ item, onClose }: Props): ReactNode {
  return (
    <ListRow
      title={item.label}
      titleColor={item.isDestructive ? 'error' : undefined}
      icon={item.icon}
      trailing={null}
      onPress={() => {
        onClose();
        item.onPress();
      }}
    />
  );
}
