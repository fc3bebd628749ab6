import * as Stripe from "@stripe/stripe-react-native";
import { Linking } from "react-native";
import { paymentAdapters } from "./payment";

// Stripe's own mock lacks these two enums.
jest.mock("@stripe/stripe-react-native", () => ({
    ...require("@stripe/stripe-react-native/jest/mock"),
    LinkDisplay: { NEVER: "never" },
    PaymentSheetError: { Failed: "Failed" },
}));
const library = jest.mocked(Stripe);
const presentSheet = () => paymentAdapters.cardSheet.presentSheet({ publishableKey: "pk_1", clientSecret: "secret_1" });
const removeListener = jest.fn();
const addListener = jest.spyOn(Linking, "addEventListener").mockReturnValue({ remove: removeListener });

afterEach(() => jest.clearAllMocks());

test("the sheet opens for the session and receives the 3-D Secure return URL while it is open", async () => {
    library.presentPaymentSheet.mockImplementationOnce(async () => {
        addListener.mock.lastCall[1]({ url: library.initPaymentSheet.mock.lastCall[0].returnURL });
        expect(removeListener).not.toHaveBeenCalled();
        return {};
    });
    expect(await presentSheet()).toBe("completed");
    expect(library.initStripe).toHaveBeenCalledWith({ publishableKey: "pk_1", urlScheme: "lapwing" });
    expect(library.initPaymentSheet.mock.lastCall[0]).toMatchObject({ paymentIntentClientSecret: "secret_1" });
    expect(library.handleURLCallback).toHaveBeenCalledWith("lapwing://stripe-redirect");
    expect(removeListener).toHaveBeenCalledTimes(1);
});

test.each([
    ["Canceled", "canceled"],
    ["Failed", "failed"],
])("the error code %s becomes %s", async (code, expected) => {
    library.presentPaymentSheet.mockResolvedValueOnce({ error: { code, message: "" } });
    expect(await presentSheet()).toBe(expected);
});

test("a sheet that could not be set up is not presented", async () => {
    library.initPaymentSheet.mockResolvedValueOnce({ error: { code: "Failed", message: "" } });
    expect(await presentSheet()).toBe("failed");
    expect(library.presentPaymentSheet).not.toHaveBeenCalled();
});
