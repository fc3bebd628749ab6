import { CameraView } from "expo-camera";
import { File } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import { useImperativeHandle, useRef, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SCENE_THUMBNAIL_SIZE, type CameraPreviewProps } from "../alarm";

const JPEG_QUALITY = 0.8;

async function captureThumbnail(camera: CameraView | null): Promise<string> {
    if (!camera) throw new Error("the camera preview is not mounted");
    const photo = await camera.takePictureAsync({ quality: JPEG_QUALITY });
    try {
        const image = await ImageManipulator.manipulate(photo.uri).resize(SCENE_THUMBNAIL_SIZE).renderAsync();
        const thumbnailFile = new File((await image.saveAsync({ compress: JPEG_QUALITY })).uri);
        return await thumbnailFile.base64().finally(() => thumbnailFile.delete());
    } finally {
        new File(photo.uri).delete();
    }
}

export function NativeCameraPreview({ ref, onReady, onError }: CameraPreviewProps): ReactNode {
    const cameraRef = useRef<CameraView>(null);
    useImperativeHandle(ref, () => ({ captureThumbnail: () => captureThumbnail(cameraRef.current) }), []);
    return (
        <CameraView ref={cameraRef} onCameraReady={onReady} onMountError={onError} style={StyleSheet.absoluteFill} />
    );
}
