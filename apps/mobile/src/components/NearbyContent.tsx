import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useOpenAppSettings } from "../hooks/useOpenAppSettings";
import { AsyncContent } from "./AsyncContent";
import { EmptyState } from "./EmptyState";

type Props<Data> = ComponentProps<typeof AsyncContent<Data>> & { isPositionMissing: boolean };

/** `AsyncContent` for the result of `useNearbyQuery`, with a state for a phone that has no position. */
export function NearbyContent<Data>({ isPositionMissing, ...contentProps }: Props<Data>): ReactNode {
    const { t } = useTranslation();
    const openAppSettings = useOpenAppSettings();
    if (!isPositionMissing) return <AsyncContent {...contentProps} />;
    return (
        <EmptyState
            icon="crosshairs-question"
            tone="live"
            title={t("challenges.noPositionTitle")}
            message={t("challenges.noPositionMessage")}
            action={{ label: t("challenges.noPositionAction"), onPress: openAppSettings }}
            isCompact={contentProps.isCompact}
        />
    );
}
