import { useServices } from "@lapwing/mobile/src/providers/servicesContext";
import type { ReactNode } from "react";
import { DEMO_ATHLETE_NAMES } from "../../shared/testLogins";
import { signInTestAthlete } from "../testLogin";
import { PanelSection } from "./PanelSection";

export function LoginsPanel(): ReactNode {
    const services = useServices();
    return (
        <PanelSection title="Test logins">
            <p>{DEMO_ATHLETE_NAMES[0]} is the demo account. For a new account, type any address into the app.</p>
            <div className="button-row">
                {DEMO_ATHLETE_NAMES.map((name) => (
                    <button key={name} onClick={() => void signInTestAthlete(services, name)}>
                        {name}
                    </button>
                ))}
            </div>
        </PanelSection>
    );
}
