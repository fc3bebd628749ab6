import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from "expo-audio";
import { createRef } from "react";
import { Platform, Text, Vibration } from "react-native";
import { SCENE_THUMBNAIL_SIZE, type CameraHandle } from "../alarm";
import { alarmAdapters } from "./alarm";

const { alarmSound, CameraPreview, TimePicker } = alarmAdapters;
const mockDeleteFile = jest.fn();
const mockResizeImage = jest.fn(() => ({
    renderAsync: async () => ({ saveAsync: async () => ({ uri: "thumbnail.jpg" }) }),
}));

jest.mock("expo-notifications");
jest.mock("expo-camera", () => ({
    CameraView: class extends require("react").Component {
        takePictureAsync = async () => ({ uri: "photo.jpg" });
        render = () => null;
    },
}));
jest.mock("expo-image-manipulator", () => ({ ImageManipulator: { manipulate: () => ({ resize: mockResizeImage }) } }));
jest.mock("expo-file-system", () => ({
    File: jest.fn((uri: string) => ({ base64: async () => `content of ${uri}`, delete: () => mockDeleteFile(uri) })),
}));
jest.mock("@react-native-community/datetimepicker", () => ({
    __esModule: true,
    default: "DateTimePicker",
    DateTimePickerAndroid: { open: jest.fn() },
}));

test("the sound loops on one player, in silent mode and in the background, until it is stopped", async () => {
    const player = { loop: false, play: jest.fn(), pause: jest.fn(), release: jest.fn() };
    jest.mocked(createAudioPlayer).mockReturnValue(player as unknown as AudioPlayer);
    const cancelVibration = jest.spyOn(Vibration, "cancel");
    await alarmSound.start();
    await alarmSound.start();
    expect(createAudioPlayer).toHaveBeenCalledTimes(1);
    expect(setAudioModeAsync).toHaveBeenCalledWith(
        expect.objectContaining({ playsInSilentMode: true, shouldPlayInBackground: true }),
    );
    expect(player.loop).toBe(true);
    expect(player.play).toHaveBeenCalledTimes(2);

    alarmSound.stop();
    alarmSound.stop();
    expect(player.release).toHaveBeenCalledTimes(1);
    expect(cancelVibration).toHaveBeenCalledTimes(1);
});

test("a capture returns a thumbnail and deletes both files", async () => {
    const cameraRef = createRef<CameraHandle>();
    await render(<CameraPreview ref={cameraRef} onReady={jest.fn()} onError={jest.fn()} />);
    expect(await cameraRef.current!.captureThumbnail()).toBe("content of thumbnail.jpg");
    expect(mockResizeImage).toHaveBeenCalledWith(SCENE_THUMBNAIL_SIZE);
    expect(mockDeleteFile.mock.calls).toEqual([["thumbnail.jpg"], ["photo.jpg"]]);
});

test.each(["ios", "android"] as const)("the time picker on %s converts from and to HH:mm", async (platform) => {
    jest.replaceProperty(Platform, "OS", platform);
    const onChange = jest.fn();
    await render(
        <TimePicker label="Change time" time="06:05" onChange={onChange}>
            <Text>6:05</Text>
        </TimePicker>,
    );
    if (platform === "android") await fireEvent.press(screen.getByRole("button", { name: "Change time" }));
    const { value, onValueChange } =
        platform === "ios" ? screen.root!.props : jest.mocked(DateTimePickerAndroid.open).mock.calls[0]![0];
    expect([value.getHours(), value.getMinutes()]).toEqual([6, 5]);
    onValueChange({}, new Date(2025, 0, 15, 19, 7));
    expect(onChange).toHaveBeenCalledWith("19:07");
});
