import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppButton } from "../../../components/AppButton";
import { Row } from "../../../components/Stack";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { PostActivityButton } from "../../community/components/PostActivityButton";

type Props = { activityId: string };

export function ActivityActionsSection({ activityId }: Props): ReactNode {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    return (
        <Row gap="small">
            <AppButton
                label={t("activity.replay.title")}
                variant="outlined"
                isFlexible
                onPress={() => navigation.navigate("Replay", { activityId })}
            />
            <AppButton
                label={t("share.title")}
                variant="outlined"
                isFlexible
                onPress={() => navigation.navigate("Share", { activityId })}
            />
            <PostActivityButton activityId={activityId} />
        </Row>
    );
}
