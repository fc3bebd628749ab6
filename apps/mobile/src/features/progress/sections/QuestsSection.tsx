import { QUESTS } from "@lapwing/core";
import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../../components/AppText";
import { AsyncContent } from "../../../components/AsyncContent";
import { ContentCard } from "../../../components/ContentCard";
import { useQuests } from "../../../hooks/progress/useProgress";
import { QuestRow } from "../components/QuestRow";

const QUEST_PERIODS = ["day", "week"] as const;

export function QuestsSection(): ReactNode {
    const { t } = useTranslation();
    return (
        <ContentCard testID="quests" title={t("progress.quests.title")}>
            <AsyncContent query={useQuests()} isCompact>
                {(quests) =>
                    QUEST_PERIODS.map((period) => (
                        <Fragment key={period}>
                            <AppText role="heading" variant="label" color="secondaryText">
                                {t(`progress.quests.period.${period}`)}
                            </AppText>
                            {quests
                                .filter(({ code }) => QUESTS[code].period === period)
                                .map((quest) => (
                                    <QuestRow key={quest.code} {...quest} />
                                ))}
                        </Fragment>
                    ))
                }
            </AsyncContent>
        </ContentCard>
    );
}
