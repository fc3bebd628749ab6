import { buildLiveLinkText, buildMapsUrl, formatCoordinates, SECOND_MS, STALE_POSITION_AGE_MS } from "@lapwing/core";
import { format } from "date-fns/format";
import { createStore } from "zustand/vanilla";
import { i18n } from "../../i18n/i18n";
import type { ContactsService } from "../contacts.service";
import type { BaseServices } from "../createBaseServices";
import type { LiveShareService } from "./liveShare.service";
import { hasReachedStatus, type TextStatus } from "./liveShareState";
import type { SosLocationService } from "./sosLocation.service";

const SERVER_TIMEOUT_MS = 5 * SECOND_MS;
const FRESH_FIX_TIMEOUT_MS = 2 * SECOND_MS;

/** Resolves when `tasks` have settled or `timeoutMs` has passed. The tasks keep running. */
function waitForTasks(tasks: Promise<unknown>[], timeoutMs: number): Promise<void> {
    return new Promise((resolve) => {
        const timer = setTimeout(resolve, timeoutMs);
        void Promise.allSettled(tasks).then(() => {
            clearTimeout(timer);
            resolve();
        });
    });
}

/** Tells the contacts where the athlete is: through the server where it can, and otherwise through the composer. */
export class SosTextsService {
    readonly store = createStore(() => ({ isSending: false }));

    constructor(
        private readonly base: BaseServices,
        private readonly contacts: ContactsService,
        private readonly sosLocation: SosLocationService,
        private readonly liveShare: LiveShareService,
    ) {}

    /** Starts a share unless one is active, and texts the contacts that lack the link. Rejects if the composer does. */
    async alertContacts(): Promise<void> {
        if (this.store.getState().isSending) return;
        this.store.setState({ isSending: true });
        const contactPhones = [...new Set(this.contacts.store.getState().contacts.map(({ phone }) => phone))];
        // Android cannot start location updates once the composer has put the app in the background.
        const shareTasks = this.base.session.getUserId()
            ? [this.liveShare.startShare(), this.textThroughServer(contactPhones)]
            : [];
        const shareId = this.liveShare.getShare()?.id;
        await waitForTasks([...shareTasks, this.waitForFreshFix()], SERVER_TIMEOUT_MS);
        // The athlete may have started an emergency call meanwhile, which the composer must not cover.
        await this.waitForForeground();
        this.store.setState({ isSending: false });

        // A share that a refused session ended still needs its text, and one that the athlete stopped does not.
        if (this.liveShare.getShare()?.id !== shareId && this.base.session.getUserId()) return;
        const phones = this.listPhonesWithoutLink(contactPhones);
        if (phones.length > 0 || contactPhones.length === 0) await this.composeText(phones);
    }

    /** Opens the composer. With no `phones`, the athlete chooses the recipients there. */
    async composeText(phones: string[]): Promise<void> {
        const share = this.liveShare.getShare();
        const result = await this.base.adapters.smsComposer.composeSms({ phones, text: this.buildText() });
        if (!share || result === "cancelled") return;
        const content = share.url ? "link" : "coordinates";
        this.raiseTextStatus(share.id, phones, `${content}${result === "queued" ? "Queued" : "Opened"}`);
    }

    /** Returns the message with the link or, while there is none, with the coordinates. */
    buildText(): string {
        const url = this.liveShare.getShare()?.url;
        if (url) return buildLiveLinkText(this.base.session.store.getState().profile?.displayName ?? "", url);
        const fix = this.sosLocation.getLastFix();
        if (!fix) return i18n.t("sos.message.unknownPosition");
        return i18n.t("sos.message.position", {
            coordinates: formatCoordinates(fix),
            accuracy: fix.accuracyM ? i18n.t("sos.message.accuracy", { accuracyM: Math.ceil(fix.accuracyM) }) : "",
            // The contact may be in another time zone, and the message may arrive late.
            time: format(fix.t, "d MMM HH:mm O"),
            url: buildMapsUrl(fix),
        });
    }

    private async textThroughServer(contactPhones: string[]): Promise<void> {
        if (!this.base.connection.store.getState().isOnline) return;
        await Promise.allSettled([
            !this.liveShare.getShare()?.url && this.liveShare.waitForUpload(),
            this.contacts.store.getState().hasUnsentChanges && this.contacts.syncContacts(),
        ]);
        const share = this.liveShare.getShare();
        const phones = this.listPhonesWithoutLink(contactPhones);
        if (!share?.url || phones.length === 0) return;
        const { sentPhones } = await this.base.api.call("textLiveLink", { params: { id: share.id }, body: { phones } });
        this.raiseTextStatus(share.id, sentPhones, "linkSent");
    }

    private async waitForFreshFix(): Promise<void> {
        const fix = this.sosLocation.getLastFix();
        if (fix && this.base.adapters.clock.now() - fix.t < STALE_POSITION_AGE_MS) return;
        await waitForTasks([this.sosLocation.refreshFix()], FRESH_FIX_TIMEOUT_MS);
    }

    private async waitForForeground(): Promise<void> {
        const { lifecycle } = this.base.adapters;
        if (lifecycle.isForeground()) return;
        await new Promise<void>((resolve) => {
            const unsubscribe = lifecycle.subscribe((isForeground) => {
                if (!isForeground) return;
                unsubscribe();
                resolve();
            });
        });
    }

    private listPhonesWithoutLink(phones: string[]): string[] {
        return phones.filter((phone) => !hasReachedStatus(this.liveShare.getShare(), phone, "linkQueued"));
    }

    private raiseTextStatus(shareId: string, phones: string[], status: TextStatus): void {
        const share = this.liveShare.getShare();
        const textStatusByPhone = { ...share?.textStatusByPhone };
        for (const phone of phones) {
            if (!hasReachedStatus(share, phone, status)) textStatusByPhone[phone] = status;
        }
        this.liveShare.updateShare(shareId, { textStatusByPhone });
    }
}
