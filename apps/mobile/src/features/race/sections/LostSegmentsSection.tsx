import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppButton } from "../../../components/AppButton";
import { ContentCard } from "../../../components/ContentCard";
import { IconAction } from "../../../components/IconAction";
import { IconTile } from "../../../components/IconTile";
import { ListRow } from "../../../components/ListRow";
import { useAction } from "../../../hooks/useAction";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { useServices } from "../../../providers/servicesContext";
import { useSegmentNotices } from "../../../store/racing.store";

export function LostSegmentsSection(): ReactNode {
    const { t } = useTranslation();
    const { inbox } = useServices().racing;
    const navigation = useAppNavigation();
    const dismiss = useAction((segmentId: string) => inbox.dismissNotice(segmentId));
    return useSegmentNotices().map(({ segmentId, text }) => (
        <ContentCard key={segmentId}>
            <ListRow
                leading={<IconTile icon="crown-outline" tone="live" />}
                title={t("race.segmentLost.title")}
                subtitle={text}
                trailing={
                    <IconAction
                        icon="close"
                        label={t("race.segmentLost.dismiss")}
                        onPress={() => dismiss.mutate(segmentId)}
                    />
                }
            />
            <AppButton
                label={t("race.segmentLost.action")}
                variant="outlined"
                size="compact"
                onPress={() => {
                    dismiss.mutate(segmentId);
                    navigation.navigate("Segment", { segmentId });
                }}
            />
        </ContentCard>
    ));
}
