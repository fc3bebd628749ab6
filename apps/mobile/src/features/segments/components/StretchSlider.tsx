import type { ComponentProps, ReactNode } from "react";
import { AppSlider } from "../../../components/AppSlider";
import { AppText } from "../../../components/AppText";
import { Column, Row } from "../../../components/Stack";
import { useFormatter } from "../../../hooks/useFormatter";
import { joinQuantity } from "../../../i18n/formatter";

/** Chooses a distance along an activity, in meters. */
export function StretchSlider(props: ComponentProps<typeof AppSlider>): ReactNode {
    const formatter = useFormatter();
    return (
        <Column gap="none">
            <Row>
                <Column isFlexible>
                    <AppText variant="label" color="secondaryText">
                        {props.label}
                    </AppText>
                </Column>
                <AppText variant="label">{joinQuantity(formatter.formatDistance(props.value))}</AppText>
            </Row>
            <AppSlider {...props} />
        </Column>
    );
}
