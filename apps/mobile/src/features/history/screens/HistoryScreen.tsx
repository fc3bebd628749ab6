import { ACTIVITY_TYPES, type ActivitySummary, type ActivityType } from "@lapwing/core";
import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ChipGroup } from "../../../components/ChipGroup";
import { NoticeBanner } from "../../../components/NoticeBanner";
import { PagedList } from "../../../components/PagedList";
import { ScreenContainer } from "../../../components/ScreenContainer";
import { useHistory, useHistoryDownload } from "../../../hooks/activities/useActivities";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { DeleteActivityDialog } from "../../activity/components/DeleteActivityDialog";
import { HistoryItem } from "../components/HistoryItem";
import { MonthHeader } from "../components/MonthHeader";

export function HistoryScreen(): ReactNode {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const [type, setType] = useState<ActivityType | null>(null);
    const [activityToDelete, setActivityToDelete] = useState<ActivitySummary | null>(null);
    const closeDialog = (): void => setActivityToDelete(null);
    const query = useHistory(type);
    const download = useHistoryDownload();
    const rows = useMemo(() => query.data?.flatMap((month) => [month, ...month.activities]), [query.data]);
    const filterOptions = [null, ...ACTIVITY_TYPES].map((value) => ({
        value,
        label: t(`history.filter.${value ?? "all"}`),
    }));
    return (
        <ScreenContainer hasOwnScrolling>
            <PagedList
                query={query}
                items={rows}
                getKey={(row) => ("month" in row ? row.month : row.id)}
                getItemType={(row) => ("month" in row ? "month" : "activity")}
                renderItem={(row) =>
                    "month" in row ? (
                        <MonthHeader {...row} />
                    ) : (
                        <HistoryItem activity={row} onDelete={setActivityToDelete} />
                    )
                }
                header={
                    <>
                        <ChipGroup
                            label={t("history.filter.label")}
                            options={filterOptions}
                            value={type}
                            onChange={setType}
                        />
                        {rows?.length === 0 && download.data === undefined && (
                            <NoticeBanner
                                tone="primary"
                                icon="cloud-download-outline"
                                message={t(download.isError ? "history.downloadFailed" : "history.downloading")}
                            />
                        )}
                    </>
                }
                empty={{
                    icon: "map-marker-path",
                    title: t(`history.emptyTitle.${type ?? "all"}`),
                    message: t("history.emptyMessage"),
                    action: {
                        label: t("history.start"),
                        icon: "play",
                        onPress: () => navigation.navigate("Recording"),
                    },
                }}
            />
            {activityToDelete && (
                <DeleteActivityDialog activity={activityToDelete} onDeleted={closeDialog} onDismiss={closeDialog} />
            )}
        </ScreenContainer>
    );
}
