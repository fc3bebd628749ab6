import { useEffect, useState, type ReactNode } from "react";
import { TEST_CARDS } from "../../shared/testCards";
import { callControl } from "../control";
import { PanelSection } from "./PanelSection";

const HOLD_PATH = "/stripe/hold";

export function CardsPanel(): ReactNode {
    const [isHolding, setIsHolding] = useState(false);
    useEffect(() => void callControl<boolean>(HOLD_PATH).then(setIsHolding), []);
    return (
        <PanelSection title="Test cards">
            {Object.values(TEST_CARDS).map(({ number, label }) => (
                <p key={number}>
                    <code>{number}</code> {label}
                </p>
            ))}
            <label>
                Delay payment webhooks
                <input
                    type="checkbox"
                    checked={isHolding}
                    onChange={() => void callControl<boolean>(HOLD_PATH, { isHolding: !isHolding }).then(setIsHolding)}
                />
            </label>
        </PanelSection>
    );
}
