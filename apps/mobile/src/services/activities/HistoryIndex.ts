import {
    activitySummarySchema,
    getActivityMonth,
    type ActivityDeletion,
    type ActivitySummary,
    type ActivityType,
    type Page,
} from "@lapwing/core";
import { z } from "zod";
import type { KeyValueStorage } from "../../adapters/storage";
import { openMirroredValue } from "../storage/mirroredValue";
import { getUserKey, type StoredValue } from "../storage/storedValue";

/** Fills a screen. */
const MIN_PAGE_SIZE = 8;

const monthListSchema = z.array(z.string());
const summaryListSchema = z.array(activitySummarySchema);

export type HistoryMonth = {
    /** The first day, as `yyyy-MM-dd`. */
    month: string;
    /** Newest first. */
    activities: ActivitySummary[];
};

/** One user's activity summaries, one value per month, so that a page's cost does not grow with the history. */
export class HistoryIndex {
    private readonly monthList: StoredValue<string[]>;

    constructor(
        private readonly storage: KeyValueStorage,
        private readonly userId: string,
    ) {
        this.monthList = openMirroredValue(storage, getUserKey(userId, "history"), monthListSchema);
    }

    /** Returns whole months from `cursor` backwards, until they hold a page of activities. */
    async listMonths(type: ActivityType | null, cursor?: string): Promise<Page<HistoryMonth>> {
        const items: HistoryMonth[] = [];
        let activityCount = 0;
        for (const month of (await this.monthList.read()) ?? []) {
            if (cursor && month > cursor) continue;
            if (activityCount >= MIN_PAGE_SIZE) return { items, nextCursor: month };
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

    /** Adds or replaces the summaries, and returns whether any was new. Writes must not overlap. */
    async putSummaries(summaries: ActivitySummary[]): Promise<boolean> {
        const summariesByMonth = new Map<string, ActivitySummary[]>();
        for (const summary of summaries) {
            const month = getActivityMonth(summary);
            summariesByMonth.set(month, [...(summariesByMonth.get(month) ?? []), summary]);
        }
        const knownMonths = (await this.monthList.read()) ?? [];
        const months = [...new Set([...knownMonths, ...summariesByMonth.keys()])];
        if (months.length > knownMonths.length) await this.monthList.write(months.sort().reverse());

        let hasNewSummary = false;
        for (const [month, additions] of summariesByMonth) {
            const stored = await this.readMonth(month);
            const summariesById = new Map([...stored, ...additions].map((summary) => [summary.id, summary]));
            await this.openMonth(month).write(
                [...summariesById.values()].sort((left, right) => right.startedAtMs - left.startedAtMs),
            );
            hasNewSummary ||= summariesById.size > stored.length;
        }
        return hasNewSummary;
    }

    /** Returns whether the index had the summary. Writes must not overlap. */
    async removeSummary({ id, month }: ActivityDeletion): Promise<boolean> {
        const stored = await this.readMonth(month);
        const remaining = stored.filter((summary) => summary.id !== id);
        if (remaining.length === stored.length) return false;
        await this.openMonth(month).write(remaining);
        return true;
    }

    private async readMonth(month: string): Promise<ActivitySummary[]> {
        return (await this.openMonth(month).read()) ?? [];
    }

    private openMonth(month: string): StoredValue<ActivitySummary[]> {
        return openMirroredValue(this.storage, getUserKey(this.userId, `history/${month}`), summaryListSchema);
    }
}
