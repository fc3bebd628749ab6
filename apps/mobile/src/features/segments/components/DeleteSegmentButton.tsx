import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmButton } from "../../../components/ConfirmButton";
import { useDeleteSegment } from "../../../hooks/segments/useSegments";
import { useAppNavigation } from "../../../hooks/useAppNavigation";

type Props = { segmentId: string };

export function DeleteSegmentButton({ segmentId }: Props): ReactNode {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const deletion = useDeleteSegment(() => navigation.goBack());
    return (
        <ConfirmButton
            label={t("segments.delete")}
            variant="text"
            tone="danger"
            isLoading={deletion.isPending}
            dialog={{
                title: t("segments.deleteTitle"),
                message: t("segments.deleteMessage"),
                confirmLabel: t("common.delete"),
                isDestructive: true,
            }}
            onConfirm={() => deletion.mutate({ params: { id: segmentId } })}
        />
    );
}
