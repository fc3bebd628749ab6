import { randomUUID } from "node:crypto";
import {
    buildRequestPath,
    encodePoints,
    routeContracts,
    type ActivityType,
    type ErrorResponse,
    type LatLng,
    type Profile,
    type RecordedActivity,
    type RouteInput,
    type RouteName,
    type RouteOutput,
    type Tokens,
    type TrackPoint,
    type UntypedInput,
    type UploadedActivity,
} from "@lapwing/core";
import { DEMO_ROUTES } from "../shared/demoTown";
import { generateTrack } from "../shared/generateTrack";
import { getTestEmail } from "../shared/testLogins";
import type { DevBackend } from "./startDevBackend";

const DEFAULT_TIME_ZONE = "Europe/Berlin";

/** An HTTP client for tests, seeding and benchmarks. */
export type TestClient = {
    /** Returns the response body. @throws unless the status is 200. */
    call<Name extends RouteName>(name: Name, input: RouteInput<Name>): Promise<RouteOutput<Name>>;
    /** Returns the response whatever its status. A `FormData` body is sent as multipart. */
    send(name: RouteName, input: UntypedInput): Promise<{ status: number; body: ErrorResponse }>;
};

export type TestAthlete = TestClient & Profile & Tokens;

export function createTestClient(apiUrl: string, accessToken?: string): TestClient {
    const send: TestClient["send"] = async (name, input) => {
        const contract = routeContracts[name];
        const isJson = !(input.body instanceof FormData);
        const response = await fetch(apiUrl + buildRequestPath(contract, input), {
            method: contract.method.toUpperCase(),
            headers: {
                ...(isJson && { "Content-Type": "application/json" }),
                ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
            },
            body: input.body instanceof FormData ? input.body : JSON.stringify(input.body),
        });
        const hasJsonBody = response.headers.get("Content-Type")?.includes("json");
        return {
            status: response.status,
            body: (await (hasJsonBody ? response.json() : response.text())) as ErrorResponse,
        };
    };
    return {
        send,
        async call(name, input) {
            const { status, body } = await this.send(name, input as UntypedInput);
            if (status !== 200)
                throw new Error(`routeName=${name} failed with status=${status} body=${JSON.stringify(body)}`);
            return body as RouteOutput<typeof name>;
        },
    };
}

/** Signs in through the mailed code, creating the account if needed. The client refreshes an expired token. */
export async function signInAthlete(
    { apiUrl, mailer }: Pick<DevBackend, "apiUrl" | "mailer">,
    displayName: string,
    { countryCode = "DE", timeZone = DEFAULT_TIME_ZONE, email = getTestEmail(displayName) } = {},
): Promise<TestAthlete> {
    const anonymous = createTestClient(apiUrl);
    await anonymous.call("requestSignInCode", { body: { email } });
    const session = await anonymous.call("signIn", {
        body: { email, code: mailer.getSignInCode(email), countryCode, timeZone },
    });
    const { accessToken, refreshToken } = session;
    const profile = await createTestClient(apiUrl, accessToken).call("updateProfile", { body: { displayName } });

    const send: TestClient["send"] = async (name, input) => {
        const response = await createTestClient(apiUrl, athlete.accessToken).send(name, input);
        if (response.status !== 401) return response;
        const refreshed = await anonymous.call("refreshAccessToken", { body: { refreshToken } }).catch(() => null);
        if (!refreshed) return response;
        athlete.accessToken = refreshed.accessToken;
        return createTestClient(apiUrl, athlete.accessToken).send(name, input);
    };
    const athlete: TestAthlete = { ...profile, ...anonymous, send, accessToken, refreshToken };
    return athlete;
}

export function buildUpload(points: TrackPoint[], overrides?: Partial<RecordedActivity>): RecordedActivity {
    return {
        id: randomUUID(),
        type: "run",
        startedAtMs: points[0]?.t ?? 0,
        endedAtMs: points.at(-1)?.t ?? 0,
        timeZone: DEFAULT_TIME_ZONE,
        isAutoPauseEnabled: true,
        pauses: [],
        encodedPoints: encodePoints(points),
        ...overrides,
    };
}

type ActivityOptions = { startTimeMs: number; type?: ActivityType; path?: readonly LatLng[]; speedMps?: number };

export function uploadActivity(
    athlete: TestAthlete,
    { startTimeMs, type = "run", path = DEMO_ROUTES.block.path, speedMps = 3 }: ActivityOptions,
): Promise<UploadedActivity> {
    return athlete.call("createActivity", {
        body: buildUpload(generateTrack({ path, speedMps, startTimeMs }), { type, timeZone: athlete.timeZone }),
    });
}
