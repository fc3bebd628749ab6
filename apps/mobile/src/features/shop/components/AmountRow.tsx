import type { ReactNode } from "react";
import { AppText } from "../../../components/AppText";
import { Column, Row } from "../../../components/Stack";

type Props = { label: string; amount: string; note?: string; variant?: "body" | "cardTitle" | "title" };

export function AmountRow({ label, amount, note, variant = "body" }: Props): ReactNode {
    const isTotal = variant !== "body";
    return (
        <Row accessible>
            <Column isFlexible gap="none">
                <AppText variant={isTotal ? "cardTitle" : "body"} color={isTotal ? "text" : "secondaryText"}>
                    {label}
                </AppText>
                {note !== undefined && (
                    <AppText variant="caption" color="secondaryText">
                        {note}
                    </AppText>
                )}
            </Column>
            <AppText variant={variant}>{amount}</AppText>
        </Row>
    );
}
