import { sumStat } from "@lapwing/core";
import { parseISO } from "date-fns/parseISO";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "../../../components/AppText";
import { Row } from "../../../components/Stack";
import { useFormatter } from "../../../hooks/useFormatter";
import { joinQuantity } from "../../../i18n/formatter";
import type { HistoryMonth } from "../../../services/activities/HistoryIndex";

export function MonthHeader({ month, activities }: HistoryMonth): ReactNode {
    const { t } = useTranslation();
    const formatter = useFormatter();
    const distance = joinQuantity(formatter.formatDistance(sumStat(activities, "distanceM"), 1));
    return (
        <Row isWrapping gap="tiny" style={styles.header}>
            <AppText role="heading" variant="cardTitle">
                {formatter.formatDate(parseISO(month), "month")}
            </AppText>
            <AppText variant="label" color="secondaryText">
                {t("history.monthTotals", { count: activities.length, distance })}
            </AppText>
        </Row>
    );
}

const styles = StyleSheet.create({ header: { justifyContent: "space-between" } });
