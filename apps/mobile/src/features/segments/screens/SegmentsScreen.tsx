import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppButton } from "../../../components/AppButton";
import { NearbyContent } from "../../../components/NearbyContent";
import { ScreenContainer } from "../../../components/ScreenContainer";
import { useNearbySegments } from "../../../hooks/segments/useSegments";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { NearbySegmentsSection } from "../sections/NearbySegmentsSection";

export function SegmentsScreen(): ReactNode {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    return (
        <ScreenContainer
            isRefreshable
            footer={
                <AppButton
                    label={t("segments.create")}
                    icon="plus"
                    onPress={() => navigation.navigate("SegmentSource")}
                />
            }
        >
            <NearbyContent
                {...useNearbySegments()}
                empty={{ icon: "crown-outline", title: t("segments.emptyTitle"), message: t("segments.emptyMessage") }}
            >
                {(segments) => <NearbySegmentsSection segments={segments} />}
            </NearbyContent>
        </ScreenContainer>
    );
}
