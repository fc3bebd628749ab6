process.env.EXPO_PUBLIC_API_URL = "http://127.0.0.1:9";

jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("@react-native-community/netinfo", () => require("@react-native-community/netinfo/jest/netinfo-mock"));
jest.mock("@stripe/stripe-react-native", () => require("@stripe/stripe-react-native/jest/mock"));
jest.mock("react-native-maps", () => ({
    __esModule: true,
    default: "MapView",
    Marker: "Marker",
    Polyline: "Polyline",
}));
jest.mock("expo-audio", () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
