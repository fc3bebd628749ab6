import { DAY_MS } from "../time/durations";

// A local date is `yyyy-MM-dd`. It is parsed as UTC, where every day is equally long.

export function addDaysToDate(localDate: string, dayCount: number): string {
    return new Date(Date.parse(localDate) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function countDaysBetween(startDate: string, endDate: string): number {
    return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

export function getMonthStartDate(localDate: string): string {
    return localDate.replace(/\d\d$/, "01");
}
