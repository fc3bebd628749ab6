import type { CartChange } from "@lapwing/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { NoticeBanner } from "../../../components/NoticeBanner";
import { getErrorMessage } from "../../../hooks/feedback";
import type { QuotedCart } from "../../../hooks/shop/useCart";
import { useMoneyFormatter } from "../../../hooks/shop/useMoneyFormatter";
import { getRefusal } from "../../../services/api/ApiError";

type Props = { cart: QuotedCart };

/** Explains why the cart could not be priced, and each change of price or stock. */
export function CartNotices({ cart: { quote, changes } }: Props): ReactNode {
    const { t } = useTranslation();
    const formatMoney = useMoneyFormatter();

    function describeChange({ previous, current, hasNewPrice }: CartChange): string {
        const name = previous.size ? t("shop.cart.nameWithSize", previous) : previous.name;
        if (!current) return t("shop.cart.unavailable", { name });
        const [previousPrice, price] = [previous, current].map((line) =>
            formatMoney(line.unitPriceMinor, line.currency),
        );
        const quantities = { quantity: current.quantity, previousQuantity: previous.quantity };
        return [
            hasNewPrice && t("shop.cart.newPrice", { name, price, previousPrice }),
            current.quantity < previous.quantity && t("shop.cart.lessStock", { name, ...quantities }),
        ]
            .filter(Boolean)
            .join("\n");
    }

    const retryAction = { label: t("common.retry"), isLoading: quote.isFetching, onPress: () => void quote.refetch() };
    return (
        <>
            {quote.isLoadingError && (
                <NoticeBanner
                    message={getErrorMessage(quote.error)}
                    action={getRefusal(quote.error) ? undefined : retryAction}
                />
            )}
            {changes.map((change) => (
                <NoticeBanner key={change.previous.variantId} message={describeChange(change)} />
            ))}
        </>
    );
}
