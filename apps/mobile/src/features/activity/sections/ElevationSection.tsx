import { buildElevationProfile, type TrackSample } from "@lapwing/core";
import { useMemo, type ReactNode } from "react";
import { ContentCard } from "../../../components/ContentCard";
import { ElevationChart } from "../components/ElevationChart";

const PROFILE_POINT_COUNT = 100;

type Props = { samples: TrackSample[]; title?: string; height: number; cursorDistanceM?: number };

/** Renders nothing for a track without altitude. */
export function ElevationSection({ samples, title, ...chartProps }: Props): ReactNode {
    const profile = useMemo(() => buildElevationProfile(samples, PROFILE_POINT_COUNT), [samples]);
    if (profile.length < 2) return null;
    return (
        <ContentCard title={title}>
            <ElevationChart {...chartProps} profile={profile} />
        </ContentCard>
    );
}
