import { useRef } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';
import { moveCamera, type Camera, type Offset, type Size } from '@/utils/mapCamera';

/** Where the fingers are on the page, and how far apart. */
interface Grip extends Offset {
  spread: number;
  fingers: number;
}

interface WheelEvent {
  deltaY: number;
  clientX: number;
  clientY: number;
  currentTarget: { getBoundingClientRect(): Offset };
}

/** A finger that moves less than this is tapping a pin. */
const TAP_SLOP = 6;
const WHEEL_PER_DOUBLING = 300;

function gripOf({ nativeEvent }: GestureResponderEvent): Grip {
  const [first = nativeEvent, second = first] = Array.from(nativeEvent.touches);
  return {
    x: (first.pageX + second.pageX) / 2,
    y: (first.pageY + second.pageY) / 2,
    spread: Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY) || 1,
    fingers: nativeEvent.touches.length,
  };
}

/** Drag, pinch and (in a browser) wheel, as props for the view that holds a drawn map. */
export function useMapGestures(camera: Camera, size: Size, onChange: (camera: Camera) => void) {
  const held = useRef<{ grip: Grip; camera: Camera } | null>(null);
  const centreOnPage = useRef<Offset>({ x: 0, y: 0 });

  const fromCentre = ({ x, y }: Offset) => ({
    x: x - centreOnPage.current.x,
    y: y - centreOnPage.current.y,
  });
  function locateAt({ x, y }: Offset) {
    centreOnPage.current = { x: x + size.width / 2, y: y + size.height / 2 };
  }

  const handlers: ViewProps = {
    onStartShouldSetResponderCapture(event) {
      held.current = { grip: gripOf(event), camera };
      return false;
    },
    onStartShouldSetResponder: () => true,
    onMoveShouldSetResponderCapture(event) {
      const [from, to] = [held.current?.grip, gripOf(event)];
      return !!from && (to.fingers > 1 || Math.hypot(to.x - from.x, to.y - from.y) > TAP_SLOP);
    },
    onResponderMove(event) {
      const [last, grip] = [held.current, gripOf(event)];
      if (!last) return;
      const moved =
        last.grip.fingers === grip.fingers
          ? moveCamera(
              last.camera,
              grip.spread / last.grip.spread,
              fromCentre(last.grip),
              fromCentre(grip),
            )
          : last.camera;
      held.current = { grip, camera: moved };
      onChange(moved);
    },
    onResponderTerminationRequest: () => false,
    onResponderRelease: () => void (held.current = null),
  };

  function onWheel({ deltaY, clientX, clientY, currentTarget }: WheelEvent) {
    locateAt(currentTarget.getBoundingClientRect());
    const pointer = fromCentre({ x: clientX, y: clientY });
    onChange(moveCamera(camera, 2 ** (-deltaY / WHEEL_PER_DOUBLING), pointer));
  }

  return { handlers: { ...handlers, onWheel }, locateAt };
}
