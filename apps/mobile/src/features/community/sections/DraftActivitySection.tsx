import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppButton } from "../../../components/AppButton";
import { AsyncContent } from "../../../components/AsyncContent";
import { BottomSheet } from "../../../components/BottomSheet";
import { ContentCard } from "../../../components/ContentCard";
import { useActivity } from "../../../hooks/activities/useActivities";
import { ActivityPickerList } from "../../activity/components/ActivityPickerList";
import { ActivityRow } from "../../activity/components/ActivityRow";

type Props = { activityId: string | null; onChange(activityId: string | null): void };

export function DraftActivitySection({ activityId, onChange }: Props): ReactNode {
    const { t } = useTranslation();
    const [isPicking, setIsPicking] = useState(false);
    return (
        <ContentCard title={t("community.composer.activity")} subtitle={t("community.composer.activityHint")}>
            {activityId !== null && <LinkedActivity activityId={activityId} />}
            <AppButton
                label={t(activityId ? "community.composer.removeActivity" : "community.composer.addActivity")}
                icon={activityId ? "close" : "map-marker-path"}
                variant="outlined"
                onPress={() => (activityId ? onChange(null) : setIsPicking(true))}
            />
            {isPicking && (
                <BottomSheet
                    title={t("community.composer.addActivity")}
                    hasOwnScrolling
                    onClose={() => setIsPicking(false)}
                >
                    <ActivityPickerList
                        empty={{
                            icon: "map-marker-path",
                            title: t("community.composer.noActivityTitle"),
                            message: t("community.composer.noActivityMessage"),
                        }}
                        onPick={({ id }) => {
                            onChange(id);
                            setIsPicking(false);
                        }}
                    />
                </BottomSheet>
            )}
        </ContentCard>
    );
}

function LinkedActivity({ activityId }: { activityId: string }): ReactNode {
    return (
        <AsyncContent query={useActivity(activityId)} isCompact>
            {(activity) => <ActivityRow activity={activity} />}
        </AsyncContent>
    );
}
