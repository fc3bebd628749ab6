import type { Services } from "@lapwing/mobile/src/services/createServices";
import { getTestEmail } from "../shared/testLogins";
import { callControl } from "./control";
import { phone } from "./phone";

/** Signs in through the real mailed code, and skips onboarding. */
export async function signInTestAthlete(services: Services, displayName: string): Promise<void> {
    const email = getTestEmail(displayName);
    await services.start();
    if (services.session.getUserId()) await services.session.signOut();
    if (phone.store.getState().locationLevel === "undetermined") phone.store.setState({ locationLevel: "always" });
    await services.api.call("requestSignInCode", { body: { email } });
    await services.session.signIn(email, await callControl(`/mail/code/${email}`));
    await services.profile.updateProfile({ displayName });
    await services.preferences.user.update({ hasCompletedOnboarding: true });
}
