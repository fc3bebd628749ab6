// The libraries of an offline phone with every location permission. Import it before the code under test.
const mockStoredValues = new Map<string, string>();

jest.mock("@react-native-async-storage/async-storage", () => ({
    getItem: async (key: string) => mockStoredValues.get(key) ?? null,
    setItem: async (key: string, value: string) => void mockStoredValues.set(key, value),
    removeItem: async (key: string) => void mockStoredValues.delete(key),
    getAllKeys: async () => [...mockStoredValues.keys()],
}));
jest.mock("@react-native-community/netinfo", () => ({
    configure: jest.fn(),
    addEventListener: (listener: (state: object) => void) => listener({ isConnected: false }),
}));
jest.mock("expo", () => ({ ...jest.requireActual("expo"), registerRootComponent: jest.fn() }));
jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));
jest.mock("expo-localization", () => ({
    getLocales: () => [{ languageTag: "en-GB" }],
    getCalendars: () => [{ timeZone: "UTC" }],
}));
jest.mock("expo-location", () => ({
    ...jest.createMockFromModule<object>("expo-location"),
    getForegroundPermissionsAsync: async () => ({ granted: true }),
    getBackgroundPermissionsAsync: async () => ({ granted: true }),
    hasServicesEnabledAsync: async () => true,
    getLastKnownPositionAsync: async () => null,
    getCurrentPositionAsync: () => Promise.reject(new Error("no signal")),
}));
jest.mock("expo-notifications", () => ({
    setNotificationHandler: jest.fn(),
    getAllScheduledNotificationsAsync: async () => [],
    getPresentedNotificationsAsync: async () => [],
}));
jest.mock("expo-task-manager");
jest.mock("react-native-safe-area-context", () => require("react-native-safe-area-context/jest/mock").default);
jest.mock("axios", () => ({ create: () => ({ request: () => Promise.reject(new Error("offline")) }) }));
jest.mock("expo-secure-store", () => ({
    getItemAsync: async () => JSON.stringify({ version: 1, data: { accessToken: "e30.e30.", refreshToken: "" } }),
}));
