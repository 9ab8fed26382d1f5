// Pinching, dragging and double-tapping a picture that starts fitted into its frame.
import clamp from 'lodash/clamp';
import { useState } from 'react';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';

export const MAX_ZOOM = 8;
const DOUBLE_TAP_ZOOM = 3;
const FITTED = { zoom: 1, x: 0, y: 0 };

/** `x` and `y` move the picture's centre away from the frame's. */
export function useZoom(frame) {
  const [view, setView] = useState(FITTED);

  const inFrame = ({ zoom, x, y }) => {
    const [roomX, roomY] = [frame.width, frame.height].map(side => (side * (zoom - 1)) / 2);
    return { zoom, x: clamp(x, -roomX, roomX), y: clamp(y, -roomY, roomY) };
  };

  /** The point under the fingers stays under them. */
  const zoomBy = (factor, atX = frame.width / 2, atY = frame.height / 2) =>
    setView(before => {
      const zoom = clamp(before.zoom * factor, 1, MAX_ZOOM);
      const moved = (offset, point) => point + ((offset - point) * zoom) / before.zoom;
      return inFrame({
        zoom,
        x: moved(before.x, atX - frame.width / 2),
        y: moved(before.y, atY - frame.height / 2),
      });
    });

  const gesture = useSimultaneousGestures(
    usePinchGesture({
      onUpdate: ({ scaleChange, focalX, focalY }) => zoomBy(scaleChange, focalX, focalY),
    }),
    usePanGesture({
      averageTouches: true,
      onUpdate: ({ changeX, changeY }) =>
        setView(({ zoom, x, y }) => inFrame({ zoom, x: x + changeX, y: y + changeY })),
    }),
    useTapGesture({
      numberOfTaps: 2,
      maxDistance: 20,
      onActivate: ({ x, y }) => (view.zoom > 1 ? setView(FITTED) : zoomBy(DOUBLE_TAP_ZOOM, x, y)),
    }),
  );

  return { ...view, zoomBy, gesture };
}
