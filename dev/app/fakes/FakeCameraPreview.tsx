import { SCENE_THUMBNAIL_SIZE, type CameraPreviewProps } from "@lapwing/mobile/src/adapters/alarm";
import { useImperativeHandle, type ReactNode } from "react";
import { useStore } from "zustand";
import { createStore } from "zustand/vanilla";
import { buildSceneSvg, NEUTRAL_POSE } from "../../shared/demoScenes";

export const CAMERA_VIEWS = [
    { label: "Living room", svg: buildSceneSvg("living room", NEUTRAL_POSE) },
    {
        label: "Living room, dim and shifted",
        svg: buildSceneSvg("living room", { shiftX: 0.1, shiftY: -0.06, scale: 1.08, rotationDeg: 4, brightness: 0.5 }),
    },
    { label: "Bedroom", svg: buildSceneSvg("bedroom", NEUTRAL_POSE) },
    { label: "Covered lens", svg: buildSceneSvg("bedroom", { ...NEUTRAL_POSE, brightness: 0 }) },
];

export const cameraViewStore = createStore(() => ({ viewIndex: 0 }));

async function renderThumbnail(imageUrl: string): Promise<string> {
    const image = Object.assign(new Image(), { src: imageUrl });
    await image.decode();
    const canvas = Object.assign(document.createElement("canvas"), SCENE_THUMBNAIL_SIZE);
    canvas.getContext("2d")?.drawImage(image, 0, 0);
    return canvas.toDataURL("image/jpeg").replace(/^.*,/, "");
}

export function FakeCameraPreview({ ref, onReady, onError }: CameraPreviewProps): ReactNode {
    const { viewIndex } = useStore(cameraViewStore);
    const imageUrl = `data:image/svg+xml,${encodeURIComponent(CAMERA_VIEWS[viewIndex]?.svg ?? "")}`;
    useImperativeHandle(ref, () => ({ captureThumbnail: () => renderThumbnail(imageUrl) }), [imageUrl]);
    return <img src={imageUrl} alt="" width="100%" onLoad={onReady} onError={onError} />;
}
