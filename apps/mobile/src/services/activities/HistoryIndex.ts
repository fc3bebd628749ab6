import {
    activitySummarySchema,
    getPeriod,
    PAGE_SIZE,
    type ActivitySummary,
    type ActivityType,
    type Page,
} from "@lapwing/core";
import { z } from "zod";
import type { KeyValueStorage } from "../../adapters/storage";
import { getUserKey, openStoredValue, type StoredValue } from "../storage/storedValue";

const monthListSchema = z.array(z.string());
const summaryListSchema = z.array(activitySummarySchema);

export type HistoryMonth = {
    /** The first day, as `yyyy-MM-dd`. */
    month: string;
    /** Newest first. */
    activities: ActivitySummary[];
};

function getMonth({ startedAtMs, timeZone }: ActivitySummary): string {
    return getPeriod("month", startedAtMs, timeZone).startDate;
}

/** One user's activity summaries, one value per month, so that a page's cost does not grow with the history. */
export class HistoryIndex {
    private readonly monthList: StoredValue<string[]>;

    constructor(
        private readonly storage: KeyValueStorage,
        private readonly userId: string,
    ) {
        this.monthList = openStoredValue(storage, getUserKey(userId, "history"), monthListSchema);
    }

    /** Returns whole months from `cursor` backwards, until they hold a page of activities. */
    async listMonths(type: ActivityType | null, cursor?: string): Promise<Page<HistoryMonth>> {
        const items: HistoryMonth[] = [];
        let activityCount = 0;
        for (const month of (await this.monthList.read()) ?? []) {
            if (cursor && month > cursor) continue;
            if (activityCount >= PAGE_SIZE) return { items, nextCursor: month };
            const activities = (await this.readMonth(month)).filter((summary) => !type || summary.type === type);
            if (activities.length > 0) items.push({ month, activities });
            activityCount += activities.length;
        }
        return { items, nextCursor: null };
    }

    async listActivitiesSince(timeMs: number): Promise<ActivitySummary[]> {
        const summaries: ActivitySummary[] = [];
        for (const month of (await this.monthList.read()) ?? []) {
            const activities = await this.readMonth(month);
            summaries.push(...activities.filter((summary) => summary.startedAtMs >= timeMs));
            if (activities.some((summary) => summary.startedAtMs < timeMs)) break;
        }
        return summaries;
    }

    async putSummary(summary: ActivitySummary): Promise<void> {
        const month = getMonth(summary);
        const months = (await this.monthList.read()) ?? [];
        if (!months.includes(month)) await this.monthList.write([...months, month].sort().reverse());
        const others = (await this.readMonth(month)).filter(({ id }) => id !== summary.id);
        await this.openMonth(month).write(
            [...others, summary].sort((left, right) => right.startedAtMs - left.startedAtMs),
        );
    }

    async removeSummary(summary: ActivitySummary): Promise<void> {
        const month = getMonth(summary);
        await this.openMonth(month).write((await this.readMonth(month)).filter(({ id }) => id !== summary.id));
    }

    private async readMonth(month: string): Promise<ActivitySummary[]> {
        return (await this.openMonth(month).read()) ?? [];
    }

    private openMonth(month: string): StoredValue<ActivitySummary[]> {
        return openStoredValue(this.storage, getUserKey(this.userId, `history/${month}`), summaryListSchema);
    }
}
