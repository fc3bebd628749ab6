import type { PlatformAdapters } from "../adapters/PlatformAdapters";
import type { FixHandler } from "../adapters/location";
import { AccountService } from "./account/account.service";
import { ActivitiesService } from "./activities/activities.service";
import { AlarmService } from "./alarm/alarm.service";
import { CommunityService } from "./community/community.service";
import { ContactsService } from "./contacts.service";
import { createBaseServices, type BaseServices } from "./createBaseServices";
import { ProfileService } from "./profile.service";
import { RacingService } from "./racing/racing.service";
import { RecorderService } from "./recording/recorder.service";
import { runInBackground } from "./runInBackground";
import { SafetyService } from "./safety/safety.service";
import { ShopService } from "./shop/shop.service";

export type Services = BaseServices & {
    profile: ProfileService;
    contacts: ContactsService;
    activities: ActivitiesService;
    recorder: RecorderService;
    safety: SafetyService;
    shop: ShopService;
    racing: RacingService;
    community: CommunityService;
    alarm: AlarmService;
    account: AccountService;
    /** Loads the stored state, once. After a failure, the next call tries again. */
    start(): Promise<void>;
    /** The entry point passes location events here, with or without a React tree. */
    handleFixes: FixHandler;
};

/** Builds everything that runs without React. */
export function createServices(adapters: PlatformAdapters, apiUrl: string): Services {
    const base = createBaseServices(adapters, apiUrl);
    const profile = new ProfileService(base);
    const contacts = new ContactsService(base);
    const activities = new ActivitiesService(base);
    const recorder = new RecorderService(base, activities);
    const safety = new SafetyService(base, contacts);
    const shop = new ShopService(base);
    const racing = new RacingService(base, recorder);
    const community = new CommunityService(base, activities);
    const alarm = new AlarmService(base, recorder, safety.sheetStore);
    const account = new AccountService(base, recorder);

    async function startServices(): Promise<void> {
        await base.stores.loadDeviceStores();
        await base.stores.loadUserStores(base.session.getUserId());
        await recorder.start();
        await Promise.all([safety.start(), racing.start(), alarm.start()]);
        await account.start();
        base.connection.start();
        runInBackground("stopUnusedUpdates", base.location.stopUnusedUpdates());
    }

    let startup: Promise<void> | undefined;
    const start = (): Promise<void> =>
        (startup ??= startServices().catch((error: unknown) => {
            startup = undefined;
            throw error;
        }));
    const handleFixes: FixHandler = (fixes) => start().then(() => base.location.dispatchFixes(fixes));

    return {
        ...base,
        profile,
        contacts,
        activities,
        recorder,
        safety,
        shop,
        racing,
        community,
        alarm,
        account,
        start,
        handleFixes,
    };
}
