import { createFakePush } from "@kawo/dev/app/fakePush.js";
import { createFakeSocket } from "@kawo/dev/app/fakeSocket.js";
import { startInMemoryApi } from "@kawo/dev/app/inMemoryApi.js";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { onlineManager } from "@tanstack/react-query";
import { act, cleanupAsync, configure, fireEvent, renderAsync, screen } from "@testing-library/react-native";
import App from "../App.js";
import { map } from "../services/map/map.js";
import { createOfflineCache } from "../services/offlineCache.js";
import { createDefaultRecords } from "./records.js";
import { resetSqliteDatabase } from "./resetSqliteDatabase.js";

const apis = [];

configure({ asyncUtilTimeout: 20_000 });

beforeEach(async () => {
  // The whole app runs on real timers and real HTTP, so its updates cannot all be inside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  await resetSqliteDatabase();
});

afterEach(async () => {
  await cleanupAsync();
  for (const api of apis.splice(0)) api.close();
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
});

function createTokenStore() {
  let storedToken = null;
  return {
    getToken: async () => storedToken,
    setToken: async (token) => (storedToken = token),
    clearToken: async () => (storedToken = null),
  };
}

export async function press(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

/**
 * Renders the whole app and signs in. `records` override those of the in-memory API.
 * The offline cache and the map are the production ones, on sql.js and a mocked native view.
 */
export async function createTestPhone({ records, notificationPermission } = {}) {
  const api = await startInMemoryApi({ ...createDefaultRecords(), ...records });
  apis.push(api);
  const services = {
    apiUrl: api.url,
    socket: createFakeSocket(),
    push: createFakePush({ permission: notificationPermission }),
    googleSignIn: { signIn: async () => "id-token" },
    tokenStore: createTokenStore(),
    settingsStorage: AsyncStorage,
    offlineCache: createOfflineCache(),
    map: { ...map, MapView: jest.fn(map.MapView) },
    location: { requestPermission: jest.fn(async () => "granted"), startTracking: jest.fn(), stopTracking: jest.fn() },
    alertSound: { start: jest.fn(), stop: jest.fn() },
    crashReporter: { captureException: jest.fn() },
  };

  await renderAsync(<App services={services} />);
  await press("button", "Continue with Google");
  // A rider's job covers the tab bar, and findByRole matches no name inside a hidden element.
  await screen.findByText("Account", { includeHiddenElements: true });

  return {
    api,
    services,
    emitSocketEvent: (event, payload) => act(async () => services.socket.emit(event, payload)),

    /** Kills the app and starts it again with no network. */
    async restartOffline() {
      await screen.unmountAsync();
      api.close();
      onlineManager.setOnline(false);
      await renderAsync(<App services={services} />);
    },
  };
}
