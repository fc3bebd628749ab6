import * as SecureStore from "expo-secure-store";
import { secureStorage } from "./secureStorage";

jest.mock("expo-secure-store", () => ({ AFTER_FIRST_UNLOCK: 1, setItemAsync: jest.fn() }));

test("values are written so that a locked iPhone can read them", async () => {
    await secureStorage.setItem("tokens", "value");
    expect(jest.mocked(SecureStore).setItemAsync).toHaveBeenCalledWith("tokens", "value", {
        keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK,
    });
});
