import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppButton } from "../../../components/AppButton";
import { AthleteAvatar } from "../../../components/AthleteAvatar";
import { ContentCard } from "../../../components/ContentCard";
import { ListRow } from "../../../components/ListRow";
import { PagedList } from "../../../components/PagedList";
import { ScreenContainer } from "../../../components/ScreenContainer";
import { useBlockedAthletes, useModeration } from "../../../hooks/community/useModeration";

export function BlockedAthletesScreen(): ReactNode {
    const { t } = useTranslation();
    const query = useBlockedAthletes();
    const moderation = useModeration();
    return (
        <ScreenContainer hasOwnScrolling>
            <PagedList
                query={query}
                items={query.data}
                getKey={(athlete) => athlete.id}
                renderItem={(athlete) => (
                    <ContentCard>
                        <ListRow
                            leading={<AthleteAvatar athlete={athlete} />}
                            title={athlete.displayName}
                            trailing={
                                <AppButton
                                    label={t("settings.blocked.unblock")}
                                    accessibilityLabel={t("settings.blocked.unblockNamed", {
                                        name: athlete.displayName,
                                    })}
                                    variant="outlined"
                                    size="compact"
                                    isLoading={moderation.isPending && moderation.variables.id === athlete.id}
                                    onPress={() => moderation.mutate({ routeName: "unblockAthlete", id: athlete.id })}
                                />
                            }
                        />
                    </ContentCard>
                )}
                empty={{
                    icon: "account-check-outline",
                    title: t("settings.blocked.emptyTitle"),
                    message: t("settings.blocked.emptyMessage"),
                }}
            />
        </ScreenContainer>
    );
}
