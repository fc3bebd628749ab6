import { App } from "@lapwing/mobile/src/App";
import { ServicesContext } from "@lapwing/mobile/src/providers/servicesContext";
import type { Services } from "@lapwing/mobile/src/services/createServices";
import { useState, type ReactNode } from "react";
import { useStore } from "zustand";
import "./devPage.css";
import { SystemSheet, SystemSheetHost } from "./fakes/systemSheet";
import { AlarmPanel } from "./panel/AlarmPanel";
import { CardsPanel } from "./panel/CardsPanel";
import { GpsPanel } from "./panel/GpsPanel";
import { InboxPanel } from "./panel/InboxPanel";
import { LoginsPanel } from "./panel/LoginsPanel";
import { OpponentPanel } from "./panel/OpponentPanel";
import { PermissionControls, PhonePanel } from "./panel/PhonePanel";
import { SafetyPanel } from "./panel/SafetyPanel";
import { phone } from "./phone";

type Props = { services: Services };

export function DevPage({ services }: Props): ReactNode {
    const [isPanelOpen, setIsPanelOpen] = useState(() => matchMedia("(min-width: 800px)").matches);
    return (
        <div className="dev-page">
            <main className="phone">
                <App services={services} />
                <SystemSheetHost />
                <SystemScreens />
            </main>
            {isPanelOpen && (
                <aside className="dev-panel dev-ui" aria-label="Dev panel">
                    <ServicesContext value={services}>
                        <LoginsPanel />
                        <InboxPanel title="Mail inbox" path="/mail" />
                        <GpsPanel />
                        <PhonePanel />
                        <InboxPanel title="SMS inbox" path="/sms" />
                        <SafetyPanel />
                        <CardsPanel />
                        <OpponentPanel />
                        <AlarmPanel />
                    </ServicesContext>
                </aside>
            )}
            <button className="panel-toggle" aria-expanded={isPanelOpen} onClick={() => setIsPanelOpen(!isPanelOpen)}>
                Dev
            </button>
        </div>
    );
}

function SystemScreens(): ReactNode {
    const isScreenLocked = useStore(phone.store, (state) => state.isScreenLocked);
    const isShowingSettings = useStore(phone.store, (state) => state.isShowingSettings);
    if (isScreenLocked) {
        return (
            <button className="lock-screen" onClick={() => phone.store.setState({ isScreenLocked: false })}>
                Screen locked. Click to unlock.
            </button>
        );
    }
    return (
        isShowingSettings && (
            <SystemSheet title="Phone settings">
                <PermissionControls />
                <button onClick={() => phone.store.setState({ isShowingSettings: false })}>Return to Lapwing</button>
            </SystemSheet>
        )
    );
}
