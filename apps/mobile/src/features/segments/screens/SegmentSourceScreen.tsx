import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../../components/AppText";
import { ScreenContainer } from "../../../components/ScreenContainer";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { ActivityPickerList } from "../../activity/components/ActivityPickerList";

export function SegmentSourceScreen(): ReactNode {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    return (
        <ScreenContainer hasOwnScrolling>
            <ActivityPickerList
                header={<AppText color="secondaryText">{t("segments.sourceHint")}</AppText>}
                empty={{
                    icon: "run",
                    title: t("segments.noSourceTitle"),
                    message: t("segments.noSourceMessage"),
                    action: { label: t("home.start"), icon: "play", onPress: () => navigation.replace("Recording") },
                }}
                onPick={({ id }) => navigation.replace("NewSegment", { activityId: id })}
            />
        </ScreenContainer>
    );
}
