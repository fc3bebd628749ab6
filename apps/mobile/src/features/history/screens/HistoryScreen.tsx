import { ACTIVITY_TYPES, type ActivityType } from "@lapwing/core";
import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ChipGroup } from "../../../components/ChipGroup";
import { PagedList } from "../../../components/PagedList";
import { ScreenContainer } from "../../../components/ScreenContainer";
import { useHistory } from "../../../hooks/activities/useActivities";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { HistoryItem } from "../components/HistoryItem";
import { MonthHeader } from "../components/MonthHeader";

export function HistoryScreen(): ReactNode {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const [type, setType] = useState<ActivityType | null>(null);
    const query = useHistory(type);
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
                renderItem={(row) => ("month" in row ? <MonthHeader {...row} /> : <HistoryItem activity={row} />)}
                header={
                    <ChipGroup
                        label={t("history.filter.label")}
                        options={filterOptions}
                        value={type}
                        onChange={setType}
                    />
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
        </ScreenContainer>
    );
}
