import { interpolateSample } from "@lapwing/core";
import type { StaticScreenProps } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppButton } from "../../../components/AppButton";
import { AppSlider } from "../../../components/AppSlider";
import { ScreenContainer } from "../../../components/ScreenContainer";
import { Row } from "../../../components/Stack";
import { StatRow } from "../../../components/StatTile";
import type { ActivityDetail } from "../../../hooks/activities/useActivities";
import { useReplay } from "../../../hooks/activities/useReplay";
import { useFormatter } from "../../../hooks/useFormatter";
import { formatDuration } from "../../../i18n/formatter";
import { useColors } from "../../../theme/paperTheme";
import { ActivityLoader } from "../components/ActivityLoader";
import { ActivityMap } from "../components/ActivityMap";
import { ElevationSection } from "../sections/ElevationSection";

/** At 1×, an activity of any length plays in this time. */
const PLAYBACK_DURATION_S = 40;
const MAX_PLAYBACK_RATE = 4;
/** The shown pace is an average over this time, so that it can be read during playback. */
const PACE_WINDOW_S = 30;

type Props = StaticScreenProps<{ activityId: string }>;

export function ReplayScreen({ route }: Props): ReactNode {
    return <ActivityLoader {...route.params}>{(activity) => <ReplayPlayer activity={activity} />}</ActivityLoader>;
}

/** Plays along moving time, so the marker skips stops and jumps over pauses. */
function ReplayPlayer({ activity }: { activity: ActivityDetail }): ReactNode {
    const { t } = useTranslation();
    const colors = useColors();
    const formatter = useFormatter();
    const { type, samples, stats } = activity;
    const [rate, setRate] = useState(1);
    const { positionS, isPlaying, togglePlayback, seekTo } = useReplay(
        stats.movingSeconds,
        (rate * stats.movingSeconds) / PLAYBACK_DURATION_S,
    );

    const sample = interpolateSample(samples, "movingSeconds", positionS);
    const distanceM = sample?.distanceM ?? 0;
    const windowS = Math.min(PACE_WINDOW_S, positionS);
    const windowStartM = interpolateSample(samples, "movingSeconds", positionS - windowS)?.distanceM ?? 0;
    const speedMps = windowS > 0 ? (distanceM - windowStartM) / windowS : 0;
    const controls = (
        <>
            <StatRow
                stats={[
                    { label: t("stats.distance"), ...formatter.formatDistance(distanceM) },
                    { label: t("stats.time"), value: formatDuration(positionS) },
                    {
                        label: t(type === "run" ? "stats.pace" : "stats.speed"),
                        ...formatter.formatPaceOrSpeed(type, speedMps),
                    },
                ]}
            />
            <AppSlider
                label={t("activity.replay.position")}
                value={positionS}
                maxValue={stats.movingSeconds}
                onChange={seekTo}
            />
            <Row gap="small">
                <AppButton
                    label={t(isPlaying ? "activity.replay.pause" : "activity.replay.play")}
                    icon={isPlaying ? "pause" : "play"}
                    isFlexible
                    onPress={togglePlayback}
                />
                <AppButton
                    label={t("activity.replay.rate", { rate })}
                    accessibilityLabel={t("activity.replay.rateLabel", { rate })}
                    icon="fast-forward"
                    variant="outlined"
                    onPress={() => setRate(rate < MAX_PLAYBACK_RATE ? 2 * rate : 1)}
                />
            </Row>
        </>
    );
    return (
        <ScreenContainer footer={controls}>
            <ActivityMap
                activity={activity}
                markers={sample ? [{ id: "replay", position: sample, color: colors.live }] : []}
                isFlexible
            />
            <ElevationSection samples={samples} height={64} cursorDistanceM={distanceM} />
        </ScreenContainer>
    );
}
