import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../../components/AppText";
import { PagedList } from "../../../components/PagedList";
import { useFriendRequests, useFriends } from "../../../hooks/friends/useFriends";
import { FriendRow } from "../components/FriendRow";

export function FriendListSection(): ReactNode {
    const { t } = useTranslation();
    const query = useFriends();
    const requests = useFriendRequests().data ?? [];
    const requestsHeader = (
        <>
            <AppText role="heading" variant="cardTitle">
                {t("friends.requests")}
            </AppText>
            {requests.map((athlete) => (
                <FriendRow key={athlete.id} athlete={athlete} />
            ))}
            {Boolean(query.data?.length) && (
                <AppText role="heading" variant="cardTitle">
                    {t("friends.yourFriends")}
                </AppText>
            )}
        </>
    );
    return (
        <PagedList
            query={query}
            items={query.data}
            getKey={({ id }) => id}
            renderItem={(athlete) => <FriendRow key={athlete.id} athlete={{ ...athlete, relation: "friend" }} />}
            header={requests.length > 0 && requestsHeader}
            empty={{
                icon: "account-multiple-outline",
                title: t("friends.emptyTitle"),
                message: t("friends.emptyMessage"),
            }}
        />
    );
}
