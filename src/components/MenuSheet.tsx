import type { ReactNode } from 'react';

import type { Glyph } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import type { LabeledAction } from './TextButton';

export type MenuItem = LabeledAction & { icon: Glyph; isDestructive?: boolean };

type Props = { title: string; items: MenuItem[]; onClose: () => void };

export function MenuSheet({ title, items, onClose }: Props): ReactNode {
  return (
    <Sheet title={title} layout="rows" onClose={onClose}>
      {items.map(({ label, icon, isDestructive, onPress }) => (
        <ListRow
          key={label}
          title={label}
          titleColor={isDestructive ? 'error' : undefined}
          icon={icon}
          trailing={null}
          onPress={() => {
            onClose();
            onPress();
          }}
        />
      ))}
    </Sheet>
  );
}
