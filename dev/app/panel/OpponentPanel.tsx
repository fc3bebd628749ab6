import { ACTIVITY_TYPES, DUEL_DISTANCES_M } from "@lapwing/core";
import { formatCourse } from "@lapwing/mobile/src/services/racing/raceText";
import { useOptionalProfile } from "@lapwing/mobile/src/store/session.store";
import { useState, type ReactNode } from "react";
import { OPPONENT_NAME, type OpponentCommand } from "../../shared/opponent";
import { callControl } from "../control";
import { PanelSection } from "./PanelSection";

const COURSES = ACTIVITY_TYPES.flatMap((type) => DUEL_DISTANCES_M.map((distanceM) => ({ type, distanceM })));
const BUTTONS: { command: OpponentCommand["command"]; label: string; status: string }[] = [
    { command: "connect", label: "Bring online", status: "Online." },
    { command: "invite", label: "Invite me", status: "Online. Invite sent." },
    { command: "disconnect", label: "Disconnect", status: "Offline." },
];

export function OpponentPanel(): ReactNode {
    const userId = useOptionalProfile()?.id;
    const [courseIndex, setCourseIndex] = useState(0);
    const [speedKmh, setSpeedKmh] = useState("10");
    const [statusText, setStatusText] = useState("");

    async function sendCommand({ command, status }: (typeof BUTTONS)[number]): Promise<void> {
        const body = { ...COURSES[courseIndex], command, userId, speedMps: Number(speedKmh) / 3.6 };
        setStatusText((await callControl<string | null>("/opponent", body).catch(String)) ?? status);
    }

    return (
        <PanelSection title="Duel opponent">
            <p>{OPPONENT_NAME} becomes your friend, accepts every invite while online, and races at this speed.</p>
            <label>
                Opponent speed (km/h)
                <input type="number" min={0} value={speedKmh} onChange={({ target }) => setSpeedKmh(target.value)} />
            </label>
            <label>
                Invite to
                <select value={courseIndex} onChange={({ target }) => setCourseIndex(target.selectedIndex)}>
                    {COURSES.map((course, index) => (
                        <option key={index} value={index}>
                            {formatCourse(course)}
                        </option>
                    ))}
                </select>
            </label>
            <div className="button-row">
                {BUTTONS.map((button) => (
                    <button key={button.command} disabled={!userId} onClick={() => void sendCommand(button)}>
                        {button.label}
                    </button>
                ))}
            </div>
            {statusText && <p role="status">{statusText}</p>}
        </PanelSection>
    );
}
