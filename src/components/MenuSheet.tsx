import type { ReactNode } from 'react';

import type { Glyph } from './Icon';
import { MenuRow } from './MenuRow';
import { Sheet } from './Sheet';
import type { LabeledAction } from './TextButton';

export type MenuItem = LabeledAction & { icon: Glyph; isDestructive?: boolean };

type Props = { title: string; items: MenuItem[]; onClose: () => void };

export function MenuSheet({ title, items, onClose }: Props): ReactNode {
  return (
    <Sheet title={title} layout="rows" onClose={onClose}>
      {items.map((item) => (
        <MenuRow key={item.label} item={item} onClose={onClose} />
      ))}
    </Sheet>
  );
}
