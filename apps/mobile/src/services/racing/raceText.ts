import type { Duel, RaceCourse } from "@lapwing/core";
import { i18n } from "../../i18n/i18n";

const METERS_PER_KILOMETER = 1000;

/** The fixed race distances are metric in every country, as they are on the track. */
export function formatCourseDistance(distanceM: number): string {
    return distanceM < METERS_PER_KILOMETER
        ? `${distanceM} ${i18n.t("units.km.length")}`
        : `${distanceM / METERS_PER_KILOMETER} ${i18n.t("units.km.distance")}`;
}

/** Returns a text such as "5 km run". */
export function formatCourse({ type, distanceM }: Pick<RaceCourse, "type" | "distanceM">): string {
    return i18n.t(`race.course.${type}`, { distance: formatCourseDistance(distanceM) });
}

export function describeDuelInvite(duel: Duel): { title: string; body: string } {
    return {
        title: i18n.t("duels.invite.title"),
        body: i18n.t("duels.invite.body", { name: duel.opponent.displayName, course: formatCourse(duel) }),
    };
}

/** Tells the athlete how an ended duel came out. */
export function describeDuelEnd({ endReason, winnerId, opponent, isInviter }: Duel): { title: string; body: string } {
    const name = opponent.displayName;
    if (endReason === "finish" || endReason === "forfeit" || endReason === "disconnect") {
        const outcome = winnerId === opponent.id ? "lost" : "won";
        return {
            title: i18n.t(`duels.${outcome}.title`, { name }),
            body: i18n.t(`duels.${outcome}.${endReason}`, { name }),
        };
    }
    const reason = endReason ?? "timeout";
    return {
        title: i18n.t(`duels.unraced.${reason}.title`),
        body: i18n.t(`duels.unraced.${reason}.${isInviter ? "inviter" : "invitee"}`, { name }),
    };
}
