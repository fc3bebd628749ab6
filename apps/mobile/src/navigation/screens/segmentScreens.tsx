import { NewSegmentScreen } from "../../features/segments/screens/NewSegmentScreen";
import { SegmentScreen } from "../../features/segments/screens/SegmentScreen";
import { SegmentSourceScreen } from "../../features/segments/screens/SegmentSourceScreen";
import { SegmentsScreen } from "../../features/segments/screens/SegmentsScreen";
import { defineScreen } from "../defineScreen";

export const segmentScreens = {
    Segments: defineScreen(SegmentsScreen, "segments.title"),
    Segment: defineScreen(SegmentScreen, "segments.detailTitle"),
    SegmentSource: defineScreen(SegmentSourceScreen, "segments.newTitle"),
    NewSegment: defineScreen(NewSegmentScreen, "segments.newTitle"),
};
