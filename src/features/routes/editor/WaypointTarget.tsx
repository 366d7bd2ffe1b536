import type { ScreenPoint } from '@core/geo/viewport';
import type { VisibleWaypoint } from '@core/routes/waypointTargets';
import { MIN_TOUCH_SIZE } from '@ui/tokens';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

/** Every `ScreenPoint` here is relative to the map. */
interface WaypointTargetProps {
  center: VisibleWaypoint;
  getWaypointAt: (point: ScreenPoint) => VisibleWaypoint;
  onTap: (point: ScreenPoint) => void;
  onLongPress: (index: number) => void;
  onDrag: (index: number, point: ScreenPoint) => void;
  onDrop: (index: number, point: ScreenPoint) => void;
  /** Called when a touch ends, also when the system cancels it. */
  onRelease: () => void;
}

/**
 * An invisible view above the map. MapLibre's draggable annotations start with a long press,
 * which here deletes the waypoint.
 */
export function WaypointTarget({
  center,
  getWaypointAt,
  onTap,
  onLongPress,
  onDrag,
  onDrop,
  onRelease,
}: WaypointTargetProps): ReactNode {
  const [touchedIndex, setTouchedIndex] = useState(center.index);
  const left = center.x - MIN_TOUCH_SIZE / 2;
  const top = center.y - MIN_TOUCH_SIZE / 2;

  function toMapPoint({ x, y }: ScreenPoint): ScreenPoint {
    return { x: left + x, y: top + y };
  }

  const drag = Gesture.Pan()
    .withTestId(`waypoint-${center.index}-drag`)
    .runOnJS(true)
    .maxPointers(1)
    .onBegin((event) => setTouchedIndex(getWaypointAt(toMapPoint(event)).index))
    .onUpdate((event) => onDrag(touchedIndex, toMapPoint(event)))
    .onEnd((event, isCompleted) => {
      if (isCompleted) onDrop(touchedIndex, toMapPoint(event));
    })
    .onFinalize(onRelease);
  const longPress = Gesture.LongPress()
    .withTestId(`waypoint-${center.index}-long-press`)
    .runOnJS(true)
    .onStart((event) => onLongPress(getWaypointAt(toMapPoint(event)).index));
  const tap = Gesture.Tap()
    .withTestId(`waypoint-${center.index}-tap`)
    .runOnJS(true)
    .onStart((event) => onTap(toMapPoint(event)));

  return (
    <GestureDetector gesture={Gesture.Race(drag, longPress, tap)}>
      <View testID="waypoint-target" style={[styles.target, { left, top }]} />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
});
