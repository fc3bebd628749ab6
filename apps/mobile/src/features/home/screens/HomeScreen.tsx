import type { ReactNode } from "react";
import { ScreenContainer } from "../../../components/ScreenContainer";
import { NearbyChallengesSection } from "../../challenges/sections/NearbyChallengesSection";
import { UpcomingEventsSection } from "../../events/sections/UpcomingEventsSection";
import { QuestsSection } from "../../progress/sections/QuestsSection";
import { HouseAdSection } from "../../shop/sections/HouseAdSection";
import { StartSection } from "../sections/StartSection";
import { WeekSection } from "../sections/WeekSection";

export function HomeScreen(): ReactNode {
    return (
        <ScreenContainer isRefreshable>
            <StartSection />
            <WeekSection />
            <QuestsSection />
            <NearbyChallengesSection />
            <UpcomingEventsSection />
            <HouseAdSection />
        </ScreenContainer>
    );
}
