import NetInfo, { type NetInfoState } from "@react-native-community/netinfo";
import { getLocales, type Locale } from "expo-localization";
import { connectivity, locale } from "./device";

jest.mock("expo-localization", () => ({ getLocales: jest.fn() }));

test.each([
    ["JP", "JP"],
    ["419", null],
    [null, null],
])("the region %s is read as %s", (regionCode, expected) => {
    jest.mocked(getLocales).mockReturnValue([{ regionCode } as Locale]);
    expect(locale.getRegionCode()).toBe(expected);
});

test.each([
    [true, true],
    [null, true],
    [false, false],
])("isConnected=%s is reported as %s", (isConnected, expected) => {
    const listener = jest.fn();
    connectivity.subscribe(listener);
    jest.mocked(NetInfo.addEventListener).mock.lastCall![0]({ isConnected } as NetInfoState);
    expect(listener).toHaveBeenCalledWith(expected);
});
