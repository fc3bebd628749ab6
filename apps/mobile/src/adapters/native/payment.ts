import {
    handleURLCallback,
    initPaymentSheet,
    initStripe,
    LinkDisplay,
    PaymentSheetError,
    presentPaymentSheet,
} from "@stripe/stripe-react-native";
import { Linking } from "react-native";
import { i18n } from "../../i18n/i18n";
import { LIGHT_COLORS, RADIUS } from "../../theme/tokens";
import type { CardSheetAdapter, PaymentAdapters } from "../payment";

const URL_SCHEME = "lapwing";

const cardSheet: CardSheetAdapter = {
    async presentSheet({ publishableKey, clientSecret }) {
        await initStripe({ publishableKey, urlScheme: URL_SCHEME });
        const setup = await initPaymentSheet({
            merchantDisplayName: i18n.t("common.appName"),
            paymentIntentClientSecret: clientSecret,
            returnURL: `${URL_SCHEME}://stripe-redirect`,
            link: { display: LinkDisplay.NEVER },
            appearance: { colors: { primary: LIGHT_COLORS.primary }, shapes: { borderRadius: RADIUS.control } },
        });
        if (setup.error) return "failed";

        // On iOS, a 3-D Secure page in the browser closes only when its return URL reaches the SDK.
        const subscription = Linking.addEventListener("url", ({ url }) => void handleURLCallback(url));
        const { error } = await presentPaymentSheet().finally(() => subscription.remove());
        if (!error) return "completed";
        return error.code === PaymentSheetError.Failed ? "failed" : "canceled";
    },
};

export const paymentAdapters: PaymentAdapters = { cardSheet };
