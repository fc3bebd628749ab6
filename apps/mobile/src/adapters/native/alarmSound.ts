import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from "expo-audio";
import { Vibration } from "react-native";
import soundAsset from "../../../assets/sounds/alarm.wav";
import type { AlarmAdapters } from "../alarm";

const VIBRATION_PATTERN_MS = [400, 600];

let player: AudioPlayer | null = null;

export const alarmSound: AlarmAdapters["alarmSound"] = {
    async start() {
        player ??= createAudioPlayer(soundAsset);
        // The player follows the media volume, which can be zero.
        Vibration.vibrate(VIBRATION_PATTERN_MS, true);
        await setAudioModeAsync({
            playsInSilentMode: true,
            shouldPlayInBackground: true,
            interruptionMode: "duckOthers",
        });
        player.loop = true;
        player.play();
    },
    stop() {
        if (!player) return;
        Vibration.cancel();
        player.pause();
        player.release();
        player = null;
    },
};
