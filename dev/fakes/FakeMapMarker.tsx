import type { ReactNode } from 'react';

import { usePointerGesture } from './usePointerGesture';
import type { Offset } from '../../src/domain/projection';
import type { MapMarker } from '../../src/services/types';

type Props = {
  marker: MapMarker;
  pixel: Offset;
  onDrag: (clientPosition: Offset) => void;
  onDragEnd: (clientPosition: Offset) => void;
};

export function FakeMapMarker({ marker, pixel, onDrag, onDragEnd }: Props): ReactNode {
  const handlers = usePointerGesture({
    onPress: () => marker.onPress?.(),
    ...(marker.onDragEnd && { onDrag, onDragEnd }),
  });
  return (
    <div
      {...handlers}
      role="button"
      aria-label={marker.label}
      style={{
        position: 'absolute',
        left: pixel.x,
        top: pixel.y,
        transform: 'translate(-50%, -50%)',
        cursor: marker.onDragEnd ? 'move' : 'pointer',
        touchAction: 'none',
        userSelect: 'none',
      }}
    >
      {marker.children}
    </div>
  );
}
