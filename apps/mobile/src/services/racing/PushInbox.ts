import { z } from "zod";
import { i18n } from "../../i18n/i18n";
import type { BaseServices } from "../createBaseServices";
import type { PersistedStore } from "../storage/StoreRegistry";
import { notifyInBackground } from "./notifyInBackground";
import type { PushGateway, PushMessage } from "./pushGateway";
import { describeDuelInvite } from "./raceText";

const MAX_NOTICE_COUNT = 5;

const noticeSchema = z.object({ segmentId: z.string(), text: z.string() });
export type SegmentNotice = z.infer<typeof noticeSchema>;

/** Raises a local notification for each push message, and keeps the lost segments until the athlete has seen them. */
export class PushInbox {
    /** Newest first. */
    readonly store: PersistedStore<{ notices: SegmentNotice[] }>;

    constructor(
        private readonly base: BaseServices,
        pushGateway: PushGateway,
    ) {
        this.store = base.stores.createUserStore({
            name: "pushInbox",
            schema: z.object({ notices: z.array(noticeSchema) }),
            initialState: { notices: [] },
        });
        pushGateway.onMessage((message) => this.handleMessage(message));
    }

    dismissNotice(segmentId: string): Promise<void> {
        return this.store.update(() => ({ notices: this.listOtherNotices(segmentId) }));
    }

    private async handleMessage(message: PushMessage): Promise<void> {
        if (message.kind === "duelInvite") return notifyInBackground(this.base, describeDuelInvite(message.duel));
        const { segmentId, segmentName, athlete } = message;
        const text = i18n.t("race.segmentLost.body", { name: athlete.displayName, segmentName });
        await this.store.update(() => ({
            notices: [{ segmentId, text }, ...this.listOtherNotices(segmentId)].slice(0, MAX_NOTICE_COUNT),
        }));
        notifyInBackground(this.base, { title: i18n.t("race.segmentLost.title"), body: text });
    }

    private listOtherNotices(segmentId: string): SegmentNotice[] {
        return this.store.getState().notices.filter((notice) => notice.segmentId !== segmentId);
    }
}
