import { buildGpx, getPathLengthM, getPeriod, hideRouteEnds, simplifyPath } from "@lapwing/core";
import type { StaticScreenProps } from "@react-navigation/native";
import { useMemo, useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type ViewInstance } from "react-native";
import { AppButton } from "../../../components/AppButton";
import { AppSwitch } from "../../../components/AppSwitch";
import { ContentCard } from "../../../components/ContentCard";
import { ListRow } from "../../../components/ListRow";
import { ScreenContainer } from "../../../components/ScreenContainer";
import type { ActivityDetail } from "../../../hooks/activities/useActivities";
import { useAction } from "../../../hooks/useAction";
import { useServices } from "../../../providers/servicesContext";
import { useProfile } from "../../../store/session.store";
import { RADIUS } from "../../../theme/tokens";
import { ActivityLoader } from "../../activity/components/ActivityLoader";
import { ShareCard } from "../components/ShareCard";

const MAX_PATH_VERTEX_COUNT = 500;

type Props = StaticScreenProps<{ activityId: string }>;

export function ShareScreen({ route }: Props): ReactNode {
    return <ActivityLoader {...route.params}>{(activity) => <ShareOptions activity={activity} />}</ActivityLoader>;
}

function ShareOptions({ activity }: { activity: ActivityDetail }): ReactNode {
    const { t } = useTranslation();
    const { sharing } = useServices().adapters;
    const { privacySeed } = useProfile();
    const { type, spans, stats, startedAtMs, timeZone } = activity;
    const trimmedPaths = useMemo(
        () => hideRouteEnds({ paths: spans, sharpTurns: [] }, privacySeed).paths,
        [spans, privacySeed],
    );
    // A short route would lose its shape, so it starts whole.
    const [isHidingEnds, setIsHidingEnds] = useState(
        () => trimmedPaths.reduce((lengthM, path) => lengthM + getPathLengthM(path), 0) > stats.distanceM / 2,
    );
    const paths = useMemo(
        () => (isHidingEnds ? trimmedPaths : spans).map((path) => simplifyPath(path, MAX_PATH_VERTEX_COUNT)),
        [isHidingEnds, trimmedPaths, spans],
    );

    const cardRef = useRef<ViewInstance>(null);
    const shareImage = useAction((card: ViewInstance) => sharing.shareView(card));
    const exportGpx = useAction(() => {
        const { startDate } = getPeriod("day", startedAtMs, timeZone);
        return sharing.shareGpxFile(`lapwing-${type}-${startDate}.gpx`, buildGpx(type, spans));
    });
    const footer = (
        <AppButton
            label={t("share.shareImage")}
            icon="share-variant"
            isLoading={shareImage.isPending}
            onPress={() => cardRef.current && shareImage.mutate(cardRef.current)}
        />
    );
    return (
        <ScreenContainer footer={footer}>
            <View style={styles.preview}>
                <ShareCard ref={cardRef} activity={activity} paths={paths} />
            </View>
            <ContentCard>
                <ListRow
                    title={t("share.hideEnds")}
                    subtitle={t(isHidingEnds ? "share.endsHidden" : "share.endsShown")}
                    trailing={<AppSwitch label={t("share.hideEnds")} isOn={isHidingEnds} onChange={setIsHidingEnds} />}
                />
                <ListRow title={t("share.exportGpx")} subtitle={t("share.gpxHint")} onPress={exportGpx.mutate} />
            </ContentCard>
        </ScreenContainer>
    );
}

// The frame rounds the preview only: other apps draw an image's transparent corners black or white.
const styles = StyleSheet.create({ preview: { borderRadius: RADIUS.card, overflow: "hidden" } });
