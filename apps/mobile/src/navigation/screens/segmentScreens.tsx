import { SegmentsScreen } from "../../features/segments/screens/SegmentsScreen";
import { defineScreen } from "../defineScreen";

export const segmentScreens = {
    Segments: defineScreen(SegmentsScreen, "segments.title"),
};
