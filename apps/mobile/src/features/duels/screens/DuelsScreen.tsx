import { isDuelOpen } from "@lapwing/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppButton } from "../../../components/AppButton";
import { PagedList } from "../../../components/PagedList";
import { ScreenContainer } from "../../../components/ScreenContainer";
import { usePastDuels } from "../../../hooks/racing/useDuels";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { useCachedDuels } from "../../../store/racing.store";
import { DuelCard } from "../components/DuelCard";

export function DuelsScreen(): ReactNode {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const openDuels = useCachedDuels().filter(isDuelOpen);
    const query = usePastDuels();
    return (
        <ScreenContainer
            hasOwnScrolling
            footer={
                <AppButton
                    label={t("duels.newDuel")}
                    icon="sword-cross"
                    onPress={() => navigation.navigate("NewDuel")}
                />
            }
        >
            <PagedList
                query={query}
                items={[...openDuels, ...(query.data ?? [])]}
                getKey={({ id, status }) => `${id} ${status}`}
                renderItem={(duel) => <DuelCard duel={duel} />}
                empty={{ icon: "sword-cross", title: t("duels.emptyTitle"), message: t("duels.emptyMessage") }}
            />
        </ScreenContainer>
    );
}
