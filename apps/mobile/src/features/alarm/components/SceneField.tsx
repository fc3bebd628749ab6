import { isSceneRecognizable, type SceneComparison } from "@lapwing/core";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppButton } from "../../../components/AppButton";
import { AppText } from "../../../components/AppText";
import { BottomSheet } from "../../../components/BottomSheet";
import { NoticeBanner } from "../../../components/NoticeBanner";
import { Column, Row } from "../../../components/Stack";
import { usePromptingAction } from "../../../hooks/alarm/useAlarmPermissions";
import { useOpenAppSettings } from "../../../hooks/useOpenAppSettings";
import { useServices } from "../../../providers/servicesContext";
import { decodeThumbnail } from "../../../services/alarm/decodeThumbnail";
import { SceneCamera } from "./SceneCamera";
import { SceneThumbnail } from "./SceneFrame";

type Props = { jpegBase64: string | null; onChange(jpegBase64: string): void };

export function SceneField({ jpegBase64, onChange }: Props): ReactNode {
    const { t } = useTranslation();
    const { camera } = useServices().adapters;
    const openAppSettings = useOpenAppSettings();
    const [cameraState, setCameraState] = useState<"closed" | "open" | "unavailable">("closed");
    const openCamera = usePromptingAction(
        () => camera.requestPermission(),
        (isGranted) => setCameraState(isGranted ? "open" : "unavailable"),
    );
    const registerScene = (thumbnail: string): SceneComparison => {
        if (!isSceneRecognizable(decodeThumbnail(thumbnail))) return "featureless";
        onChange(thumbnail);
        setCameraState("closed");
        return "match";
    };
    return (
        <>
            <Row>
                {jpegBase64 !== null && <SceneThumbnail jpegBase64={jpegBase64} maxWidth={72} />}
                <Column isFlexible>
                    <AppText color="secondaryText">{t("alarm.scene.hint")}</AppText>
                </Column>
            </Row>
            {cameraState === "unavailable" && (
                <NoticeBanner
                    message={t("alarm.unavailable.photo")}
                    action={{ label: t("common.openSettings"), onPress: openAppSettings }}
                />
            )}
            <AppButton
                label={t(jpegBase64 ? "alarm.scene.retake" : "alarm.scene.register")}
                icon="camera-outline"
                variant="outlined"
                onPress={openCamera.mutate}
            />
            {cameraState === "open" && (
                <BottomSheet title={t("alarm.scene.title")} onClose={() => setCameraState("closed")}>
                    <SceneCamera onCapture={registerScene} onError={() => setCameraState("unavailable")} />
                </BottomSheet>
            )}
        </>
    );
}
