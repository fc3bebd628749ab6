import { isPlausibleSprint } from "@lapwing/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ContentCard } from "../../../components/ContentCard";
import { StatFigure } from "../../../components/StatTile";
import { usePersonalBests } from "../../../hooks/racing/usePersonalBests";
import { useFormatter } from "../../../hooks/useFormatter";
import { joinQuantity } from "../../../i18n/formatter";
import { formatCourse } from "../../../services/racing/raceText";
import type { Race } from "../../../services/racing/RaceTracker";
import { RaceResult } from "../../race/components/RaceResult";
import { formatSeconds } from "../../race/formatSeconds";
import { PersonalBestsSection } from "./PersonalBestsSection";

type Props = { race: Race; durationMs: number };

export function SprintResultSection({ race, durationMs }: Props): ReactNode {
    const { t } = useTranslation();
    const time = formatSeconds(useFormatter(), durationMs);
    const course = formatCourse(race);
    const isPlausible = isPlausibleSprint(race, durationMs);
    const isFastest = usePersonalBests(race.type).data?.every(
        (best) => best.distanceM !== race.distanceM || durationMs <= best.durationMs,
    );
    const isPersonalBest = isPlausible && isFastest;
    return (
        <RaceResult
            title={t(isPersonalBest ? "race.sprint.newBest" : "race.sprint.complete")}
            message={isPlausible ? course : t("race.sprint.implausible")}
            activityId={race.activityId}
            win={
                isPersonalBest
                    ? { duelId: null, suggestedText: t("race.sprint.postText", { course, time: joinQuantity(time) }) }
                    : null
            }
        >
            <ContentCard>
                <StatFigure label={t("race.ownTime")} {...time} variant="hero" isCentered />
            </ContentCard>
            <PersonalBestsSection type={race.type} />
        </RaceResult>
    );
}
