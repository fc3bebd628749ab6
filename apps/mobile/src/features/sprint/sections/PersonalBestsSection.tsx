import { SPRINT_DISTANCES_M, type ActivityType } from "@lapwing/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../../components/AppText";
import { AsyncContent } from "../../../components/AsyncContent";
import { ContentCard } from "../../../components/ContentCard";
import { ListRow } from "../../../components/ListRow";
import { usePersonalBests } from "../../../hooks/racing/usePersonalBests";
import { useFormatter } from "../../../hooks/useFormatter";
import { joinQuantity } from "../../../i18n/formatter";
import { formatCourse } from "../../../services/racing/raceText";
import { formatSeconds } from "../../race/formatSeconds";

type Props = { type: ActivityType };

export function PersonalBestsSection({ type }: Props): ReactNode {
    const { t } = useTranslation();
    const formatter = useFormatter();
    return (
        <ContentCard title={t("race.sprint.personalBests")}>
            <AsyncContent query={usePersonalBests(type)} isCompact>
                {(personalBests) =>
                    SPRINT_DISTANCES_M.map((distanceM) => {
                        const best = personalBests.find((result) => result.distanceM === distanceM);
                        return (
                            <ListRow
                                key={distanceM}
                                icon={best ? "medal" : "timer-outline"}
                                title={formatCourse({ type, distanceM })}
                                subtitle={
                                    best ? formatter.formatDate(best.startTimeMs, "date") : t("race.sprint.noResult")
                                }
                                trailing={
                                    best && (
                                        <AppText variant="title">
                                            {joinQuantity(formatSeconds(formatter, best.durationMs))}
                                        </AppText>
                                    )
                                }
                            />
                        );
                    })
                }
            </AsyncContent>
        </ContentCard>
    );
}
