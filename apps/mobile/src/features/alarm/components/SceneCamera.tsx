import type { SceneComparison } from "@lapwing/core";
import { useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { CameraHandle } from "../../../adapters/alarm";
import { AppButton } from "../../../components/AppButton";
import { NoticeBanner } from "../../../components/NoticeBanner";
import { Row } from "../../../components/Stack";
import { useAction } from "../../../hooks/useAction";
import { useServices } from "../../../providers/servicesContext";
import { SceneFrame, SceneThumbnail } from "./SceneFrame";

type Props = {
    /** Shown beside the preview, to line the photo up with. */
    sceneJpegBase64?: string | null;
    /** Any result but a match is shown as the reason for a refusal. */
    onCapture(jpegBase64: string): SceneComparison;
    onError(): void;
};

export function SceneCamera({ sceneJpegBase64, onCapture, onError }: Props): ReactNode {
    const { t } = useTranslation();
    const { CameraPreview } = useServices().adapters;
    const cameraRef = useRef<CameraHandle>(null);
    const [isReady, setIsReady] = useState(false);
    const capture = useAction(async () => cameraRef.current?.captureThumbnail().then(onCapture));
    return (
        <>
            {capture.data && capture.data !== "match" && <NoticeBanner message={t(`alarm.scene.${capture.data}`)} />}
            <Row style={styles.frames}>
                {sceneJpegBase64 ? <SceneThumbnail jpegBase64={sceneJpegBase64} /> : null}
                <SceneFrame label={t("alarm.scene.camera")}>
                    <CameraPreview ref={cameraRef} onReady={() => setIsReady(true)} onError={onError} />
                </SceneFrame>
            </Row>
            <AppButton
                label={t("alarm.scene.capture")}
                icon="camera"
                isLoading={!isReady || capture.isPending}
                onPress={capture.mutate}
            />
        </>
    );
}

const styles = StyleSheet.create({ frames: { justifyContent: "center" } });
