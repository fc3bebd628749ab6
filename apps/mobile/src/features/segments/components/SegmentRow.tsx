import type { Segment } from "@lapwing/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppIcon } from "../../../components/AppIcon";
import { AppText } from "../../../components/AppText";
import { ListRow } from "../../../components/ListRow";
import { Row } from "../../../components/Stack";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { useFormatter } from "../../../hooks/useFormatter";
import { formatDuration, joinQuantity } from "../../../i18n/formatter";
import { useProfile } from "../../../store/session.store";

type Props = { segment: Segment; leading: ReactNode; children?: ReactNode };

export function SegmentRow({ segment, leading, children }: Props): ReactNode {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const distance = joinQuantity(useFormatter().formatDistance(segment.lengthM));
    const { holder } = segment;
    const isOwn = holder?.athlete.id === useProfile().id;
    const color = isOwn ? "live" : "secondaryText";
    return (
        <ListRow
            leading={leading}
            title={segment.name}
            subtitle={`${t(`common.activityType.${segment.type}`)} · ${distance}`}
            onPress={() => navigation.navigate("Segment", { segmentId: segment.id })}
        >
            <Row gap="tiny">
                <AppIcon name={holder ? "crown" : "crown-outline"} size={16} color={color} />
                <AppText variant="label" color={color}>
                    {holder
                        ? t(isOwn ? "segments.heldByYou" : "segments.heldBy", {
                              name: holder.athlete.displayName,
                              time: formatDuration(holder.elapsedS),
                          })
                        : t("segments.unclaimed")}
                </AppText>
            </Row>
            {children}
        </ListRow>
    );
}
