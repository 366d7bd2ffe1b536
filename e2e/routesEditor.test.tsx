import { waitUntil } from '@dev/testing/waitUntil';
import { fireEvent } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { renderApp } from './support/appDriver';
import { setUpHarness } from './support/harness';

// By the haversine formula, the legs are 6.0040 nm and 4.7377 nm.
const POINTS = [
  { lat: 37.8, lon: -122.4 },
  { lat: 37.9, lon: -122.4 },
  { lat: 37.9, lon: -122.5 },
];
const ROUTE = { name: 'Bay loop', source: 'tapped', points: POINTS };
const MAP_SIZE = { width: 400, height: 400 };
const MAP_CENTER = { x: 200, y: 200 };
const TARGET_CENTER = { x: 24, y: 24 };

const harness = setUpHarness();

/** Opens the editor on `savedRoute`, or on a new route without one. */
async function openEditor(savedRoute?, profile = {}) {
  const skipper = await harness.server.createUser(profile);
  if (savedRoute) await skipper.http.post('/routes', savedRoute);
  const app = renderApp(await harness.createPhone(skipper));
  await app.pressControl('Routes');
  await app.pressControl(savedRoute?.name ?? 'New route');
  const mapArea = await waitUntil(() => app.view.getByTestId('route-map-area'));
  fireEvent(mapArea, 'layout', { nativeEvent: { layout: MAP_SIZE } });
  await waitUntil(() => app.getOverlayData('waypoints'));
  return { ...app, http: skipper.http };
}

/** Presses Save, waits for the list, and returns the server's routes with their points. */
async function saveRoute({ pressControl, findControl, http }) {
  await pressControl('Save');
  await findControl('Import GPX');
  const { items } = (await http.get('/routes')).data;
  return Promise.all(items.map(async ({ id }) => (await http.get(`/routes/${id}`)).data));
}

/** Moves one finger through `points`, which are relative to the view that has the gesture. */
async function performGesture(testId, points, endState = State.END) {
  // After a render, gesture-handler replaces its callbacks in `setImmediate`.
  await new Promise((resolve) => setImmediate(resolve));
  fireGestureHandler(getByGestureTestId(testId), [
    { ...points[0], state: State.BEGAN },
    ...points.map((point) => ({ ...point, state: State.ACTIVE })),
    { ...points.at(-1), state: endState },
  ]);
}

function moveCamera(app, { lat, lon }) {
  fireEvent(app.getMapElement('map'), 'regionDidChange', {
    nativeEvent: { center: [lon, lat], zoom: 12 },
  });
}

describe('tap mode', () => {
  test('acceptance check 5: the distance of 3 waypoints is the sum of the haversine legs', async () => {
    const app = await openEditor();
    for (const point of POINTS) await app.touchMap('press', point);
    expect(await app.findText('10.74 nm')).toBeOnTheScreen();

    await app.enterText('Route name', 'Bay loop');
    expect(await saveRoute(app)).toMatchObject([
      { ...ROUTE, distanceNm: expect.closeTo(10.7417, 3) },
    ]);
  });

  test('acceptance check 5: saving with 1 point shows an error', async () => {
    const app = await openEditor();
    await app.touchMap('press', POINTS[0]);
    await app.enterText('Route name', 'Too short');
    await app.pressControl('Save');

    expect(await app.findText('A route needs at least 2 points')).toBeOnTheScreen();
    expect(app.phone.network.requests).not.toContain('POST /routes');
  });

  test('a drag moves one waypoint', async () => {
    const app = await openEditor(ROUTE);
    moveCamera(app, POINTS[1]);
    await performGesture('waypoint-1-drag', [TARGET_CENTER, { x: 124, y: 24 }]);
    await app.findControl('Undo');

    // At zoom 12, 100 dp span 0.01717 degrees of longitude.
    const movedPoint = { lat: expect.closeTo(37.9, 5), lon: expect.closeTo(-122.38283, 4) };
    expect(await saveRoute(app)).toMatchObject([{ points: [POINTS[0], movedPoint, POINTS[2]] }]);
  });

  test('a long press deletes one waypoint', async () => {
    const app = await openEditor(ROUTE);
    await performGesture('waypoint-1-long-press', [TARGET_CENTER]);
    await app.findText('2 waypoints');

    expect(await saveRoute(app)).toMatchObject([{ points: [POINTS[0], POINTS[2]] }]);
  });

  test('a tap on the first waypoint adds a leg back to it', async () => {
    const app = await openEditor(ROUTE);
    await performGesture('waypoint-0-tap', [TARGET_CENTER]);
    await app.findText('4 waypoints');

    const [{ points }] = await saveRoute(app);
    expect(points[3]).toEqual({ lat: expect.closeTo(37.8, 5), lon: expect.closeTo(-122.4, 5) });
  });

  test('Undo reverts only the last edit', async () => {
    const app = await openEditor();
    for (const point of POINTS) await app.touchMap('press', point);
    await app.pressControl('Undo');

    expect(await app.findText('6.00 nm')).toBeOnTheScreen();
  });

  test('waypoints cannot be touched while the camera moves', async () => {
    const app = await openEditor(ROUTE);
    fireEvent(app.getMapElement('map'), 'regionWillChange', {
      nativeEvent: { userInteraction: true },
    });

    expect(app.view.queryAllByTestId('waypoint-target').length).toBe(0);
  });

  test('a route of 5,000 points has only a few touch targets', async () => {
    const points = Array.from({ length: 5000 }, (_, index) => ({ lat: 30, lon: index / 1000 }));
    const app = await openEditor({ ...ROUTE, points });

    expect(app.view.getAllByTestId('waypoint-target').length).toBeLessThan(20);
  });
});

describe('draw mode', () => {
  const CORNER_STROKE = [
    MAP_CENTER,
    { x: 250, y: 200 },
    { x: 300, y: 200 },
    { x: 300, y: 250 },
    { x: 300, y: 300 },
  ];

  test('a stroke is saved as a simplified route with source drawn', async () => {
    const app = await openEditor();
    moveCamera(app, POINTS[0]);
    await app.pressControl('Draw');
    await performGesture('draw-stroke', CORNER_STROKE);
    await app.findText('3 waypoints');
    await app.enterText('Route name', 'Sketch');

    const [{ source, points }] = await saveRoute(app);
    expect(source).toBe('drawn');
    expect(points[0]).toEqual({ lat: expect.closeTo(37.8, 5), lon: -122.4 });
  });

  test('a cancelled stroke adds nothing to the next one', async () => {
    const app = await openEditor();
    await app.pressControl('Draw');
    await performGesture('draw-stroke', CORNER_STROKE, State.CANCELLED);
    await performGesture('draw-stroke', CORNER_STROKE.slice(0, 2));

    expect(await app.findText('2 waypoints')).toBeOnTheScreen();
  });

  test('the map does not pan', async () => {
    const app = await openEditor();
    await app.pressControl('Draw');

    expect(app.getMapElement('map').props.dragPan).toBe(false);
  });
});

describe('the editor', () => {
  test('lists the true bearing and distance of each leg in the units from Settings', async () => {
    const app = await openEditor(ROUTE, { units: 'metric' });
    await app.pressControl('Legs');

    for (const text of ['000°T', '11.12 km', '270°T', '8.77 km']) {
      expect(await app.findText(text)).toBeOnTheScreen();
    }
  });

  test('draws a leg across the antimeridian the short way', async () => {
    const app = await openEditor();
    await app.touchMap('press', { lat: 52, lon: 179.5 });
    await app.touchMap('press', { lat: 52, lon: -179.5 });

    const [line] = app.getOverlayData('route').coordinates;
    expect(line.map(([lon]) => lon)).toEqual([179.5, 180.5]);
  });

  test('requires a name', async () => {
    const app = await openEditor(ROUTE);
    await app.enterText('Route name', ' ');
    await app.pressControl('Save');

    expect(await app.findText('Route name is required')).toBeOnTheScreen();
  });

  test.each([
    ['waypoint', (app) => app.touchMap('press', POINTS[0])],
    ['name', (app) => app.enterText('Route name', 'Renamed')],
  ])('asks before leaving with an unsaved %s', async (_, editRoute) => {
    const app = await openEditor(ROUTE);
    await editRoute(app);
    await app.pressControl('Back');

    expect(await app.findText('Discard your changes?')).toBeOnTheScreen();
  });

  test('a failed save keeps the route, and the retry saves it once', async () => {
    const app = await openEditor();
    for (const point of POINTS) await app.touchMap('press', point);
    await app.enterText('Route name', 'Bay loop');
    app.phone.network.setMode('lost_responses');
    await app.pressControl('Save');
    await app.findText(/Could not reach Dueback/);
    app.phone.network.setMode('online');

    expect(await saveRoute(app)).toMatchObject([ROUTE]);
  });
});
