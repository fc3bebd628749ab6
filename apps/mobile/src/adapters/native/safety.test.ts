import * as Clipboard from "expo-clipboard";
import * as SMS from "expo-sms";
import { Linking } from "react-native";
import { safetyAdapters } from "./safety";

jest.mock("expo-clipboard");
jest.mock("expo-sms");
const { dialer, smsComposer, clipboard } = safetyAdapters;

test("dialing keeps leading zeros, is not gated on canOpenURL, and reports a failure", async () => {
    const canOpenUrl = jest.spyOn(Linking, "canOpenURL");
    const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
    await dialer.dialNumber("000");
    expect(openUrl).toHaveBeenCalledWith("tel:000");
    expect(canOpenUrl).not.toHaveBeenCalled();

    openUrl.mockRejectedValue(new Error("no dialer"));
    await expect(dialer.dialNumber("112")).rejects.toThrow("no dialer");
});

test.each([
    ["sent", "queued"],
    ["cancelled", "cancelled"],
    ["unknown", "unknown"],
] as const)("composer result %s becomes %s", async (result, expected) => {
    jest.mocked(SMS).sendSMSAsync.mockResolvedValue({ result });
    expect(await smsComposer.composeSms({ phones: ["+447400123456"], text: "Help" })).toBe(expected);
    expect(SMS.sendSMSAsync).toHaveBeenLastCalledWith(["+447400123456"], "Help");
});

test("text is copied to the clipboard", async () => {
    await clipboard.copyText("1.00000, 2.00000");
    expect(Clipboard.setStringAsync).toHaveBeenCalledWith("1.00000, 2.00000");
});
