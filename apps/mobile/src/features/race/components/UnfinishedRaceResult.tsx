import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Race } from "../../../services/racing/RaceTracker";
import { RaceResult } from "./RaceResult";

type Props = { race: Race };

export function UnfinishedRaceResult({ race }: Props): ReactNode {
    const { t } = useTranslation();
    return (
        <RaceResult
            title={t("race.unfinished.title")}
            message={t("race.unfinished.message")}
            activityId={race.activityId}
            win={null}
        />
    );
}
