import { formatMoney } from "@lapwing/core";
import { useFormatter } from "../useFormatter";

export function useMoneyFormatter(): (amountMinor: number, currency: string) => string {
    const { languageTag } = useFormatter();
    return (amountMinor, currency) => formatMoney(amountMinor, currency, languageTag);
}
