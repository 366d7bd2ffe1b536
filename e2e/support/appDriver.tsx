import { waitUntil } from '@dev/testing/waitUntil';
import { deviceComponents } from '@lib/deviceComponents';
import { fireEvent, render, within } from '@testing-library/react-native';
import { NativeModules, Platform, View } from 'react-native';

import { loadAppModules } from './appModules';

const CONTROL_ROLES = /button|radio|checkbox|switch|tab|link/;
const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 600 } } };

/** Returns actions on one app. Each waits for its target to appear. */
function createAppDriver(view) {
  function listVisibleTexts() {
    return view
      .queryAllByText(/./)
      .map(({ children }) => children.filter((child) => typeof child === 'string').join(''));
  }

  /** Waits for a match and returns the last one, which is the one in the topmost sheet. */
  async function findElement(description, queryElements) {
    try {
      return await waitUntil(() => queryElements().at(-1) ?? Promise.reject());
    } catch {
      throw new Error(`Found no ${description}. Visible text: ${listVisibleTexts().join(' | ')}`);
    }
  }

  function findControl(name) {
    return findElement(`enabled control ${name}`, () =>
      view.queryAllByRole(CONTROL_ROLES, { name, disabled: false }),
    );
  }

  /** MapLibre renders its children after the first layout, which no native code reports here. */
  function getMapElement(testId) {
    view
      .queryAllByTestId('map-view')
      .forEach((mapView) => fireEvent(mapView, 'layout', LAYOUT_EVENT));
    return view.getAllByTestId(testId).at(-1);
  }

  return {
    view,
    findControl,
    getMapElement,
    findText: (text) => findElement(`text ${text}`, () => view.queryAllByText(text)),
    waitForRemoval: (text) => waitUntil(() => expect(view.queryAllByText(text).length).toBe(0)),
    pressControl: async (name) => fireEvent.press(await findControl(name)),
    holdControl: async (name) => fireEvent(await findControl(name), 'longPress'),
    /** Presses `name`, and answers the native date and time pickers with `timestamp`. */
    async pickTime(name, timestamp) {
      NativeModules.RNCDatePicker.open.mockResolvedValue({ action: 'dateSetAction', timestamp });
      NativeModules.RNCTimePicker.open.mockResolvedValue({ action: 'timeSetAction', timestamp });
      fireEvent.press(await findControl(name));
      if (Platform.OS === 'android') return new Promise((resolve) => setTimeout(resolve));
      const picker = await findElement('picker', () => view.queryAllByTestId('date-time-picker'));
      fireEvent(picker, 'change', { nativeEvent: { timestamp } });
      fireEvent.press(await findControl('Done'));
    },
    async enterText(label, text) {
      fireEvent.changeText(
        await findElement(`field ${label}`, () => view.queryAllByLabelText(label)),
        text,
      );
    },
    /** Returns the GeoJSON that the native map receives for the overlay `id`. */
    getOverlayData: (id) => JSON.parse(getMapElement(`map-source-${id}`).props.data),
    /** `eventName` is `press` or `longPress`. */
    async touchMap(eventName, { lat, lon }) {
      fireEvent(await waitUntil(() => getMapElement('map')), eventName, {
        nativeEvent: { lngLat: [lon, lat] },
      });
    },
  };
}

/** Renders the real routes once per phone. The apps share a root, which `fireEvent` requires. */
export function renderApps(...phones) {
  // Updates come from real sockets and timers, which `act` cannot wrap.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  const apps = phones.map((phone, index) => {
    const { AppRoot, routes } = loadAppModules(index);
    return (
      <View key={index} testID={`app-${index}`}>
        <AppRoot services={phone.services} components={deviceComponents} routes={routes} />
      </View>
    );
  });
  const { getByTestId, unmount } = render(<View>{apps}</View>);
  return phones.map((phone, index) => ({
    ...createAppDriver(within(getByTestId(`app-${index}`))),
    phone,
    unmount,
  }));
}

export function renderApp(phone) {
  return renderApps(phone)[0];
}
