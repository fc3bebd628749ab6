import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "../../../components/AppText";
import { ProgressBar } from "../../../components/ProgressBar";
import { Column, Row } from "../../../components/Stack";
import { useFormatter } from "../../../hooks/useFormatter";
import { joinQuantity } from "../../../i18n/formatter";

type Props = {
    name: string;
    distanceM: number;
    courseDistanceM: number;
    isOwn?: boolean;
    /** Replaces the distance in the athlete's units. */
    figure?: string;
};

/** One competitor's line towards the finish. */
export function RaceLane({ name, distanceM, courseDistanceM, isOwn, figure }: Props): ReactNode {
    const formatter = useFormatter();
    return (
        <Column gap="tiny">
            <Row style={styles.labels}>
                <AppText variant="strong" numberOfLines={1}>
                    {name}
                </AppText>
                <AppText variant="cardTitle" style={styles.figure}>
                    {figure ?? joinQuantity(formatter.formatDistance(distanceM))}
                </AppText>
            </Row>
            <ProgressBar
                label={name}
                fraction={distanceM / courseDistanceM}
                tone={isOwn ? "live" : "primary"}
                height={12}
            />
        </Column>
    );
}

const styles = StyleSheet.create({
    labels: { justifyContent: "space-between" },
    figure: { flexShrink: 0, fontVariant: ["tabular-nums"] },
});
