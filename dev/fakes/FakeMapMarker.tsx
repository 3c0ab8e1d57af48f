import type { ReactNode, WheelEvent } from 'react';

import { usePointerGesture } from './usePointerGesture';
import type { Offset } from '../../src/domain/projection';
import type { MapMarker } from '../../src/services/types';

type Props = {
  marker: MapMarker;
  pixel: Offset;
  onWheel: (event: WheelEvent) => void;
  onDrag: (clientPosition: Offset) => void;
  onDragEnd: (clientPosition: Offset) => void;
};

export function FakeMapMarker({ marker, pixel, onWheel, onDrag, onDragEnd }: Props): ReactNode {
  const handlers = usePointerGesture({
    onPress: () => marker.onPress?.(),
    ...(marker.onDragEnd && { onDrag, onDragEnd }),
  });
  return (
    <div
      {...handlers}
      onWheel={onWheel}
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
