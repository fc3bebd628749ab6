import { RecordingScreen } from "../../features/recording/screens/RecordingScreen";
import { SosButton } from "../../features/sos/components/SosButton";
import { defineScreen } from "../defineScreen";

export const recordingScreens = {
    Recording: {
        ...defineScreen(RecordingScreen, "recording.title", { headerRight: () => <SosButton /> }),
        linking: "record",
    },
};
