import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "../../../components/ConfirmDialog";
import { IconAction } from "../../../components/IconAction";
import { useDeleteSegment } from "../../../hooks/segments/useSegments";
import { useAppNavigation } from "../../../hooks/useAppNavigation";

type Props = { segmentId: string };

export function DeleteSegmentButton({ segmentId }: Props): ReactNode {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const [isConfirming, setIsConfirming] = useState(false);
    const deletion = useDeleteSegment(() => navigation.goBack());
    return (
        <>
            <IconAction
                icon="trash-can-outline"
                color="secondaryText"
                label={t("segments.delete")}
                onPress={() => setIsConfirming(true)}
            />
            {isConfirming && (
                <ConfirmDialog
                    title={t("segments.deleteTitle")}
                    message={t("segments.deleteMessage")}
                    confirmLabel={t("common.delete")}
                    isDestructive
                    isLoading={deletion.isPending}
                    onConfirm={() => deletion.mutate({ params: { id: segmentId } })}
                    onDismiss={() => setIsConfirming(false)}
                />
            )}
        </>
    );
}
