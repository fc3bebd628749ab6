import { z } from "zod";
import { defineContracts } from "../api/contract";
import { emptySchema, idParamsSchema, idSchema, latLngSchema } from "../api/schemas";
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "../time/durations";
import { contactSchema, MAX_CONTACT_COUNT } from "./contacts.contracts";

export const LIVE_SHARE_DURATION_MS = HOUR_MS;
export const LIVE_UPDATE_INTERVAL_MS = 30 * SECOND_MS;
/** A position older than this may no longer be where the athlete is. */
export const STALE_POSITION_AGE_MS = 2 * MINUTE_MS;
export const MAX_LIVE_POSITION_AGE_MS = 3650 * DAY_MS;
export const MAX_LIVE_ACCURACY_M = 1_000_000;

/** It carries an age and not a time, so that a wrong phone clock cannot make an old position look current. */
const livePositionSchema = latLngSchema.extend({
    accuracyM: z.number().min(0).max(MAX_LIVE_ACCURACY_M).nullable(),
    ageMs: z.int().min(0).max(MAX_LIVE_POSITION_AGE_MS),
});
export type LivePosition = z.infer<typeof livePositionSchema>;

const phonesSchema = z.array(contactSchema.shape.phone).max(MAX_CONTACT_COUNT);

export const liveLocationContracts = defineContracts({
    startLiveShare: {
        method: "post",
        path: "/live-shares",
        summary: "Create a live-location link. Repeating an id returns the same link",
        body: z.object({ id: idSchema, stopKey: idSchema, position: livePositionSchema.nullable() }),
        response: z.object({ url: z.string(), remainingMs: z.number() }),
    },
    endLiveShare: {
        method: "post",
        path: "/live-shares/end",
        summary: "End a link with its secret stop key, which still works after a sign-out",
        isPublic: true,
        body: z.object({ stopKey: idSchema }),
        response: emptySchema,
    },
    addLivePosition: {
        method: "post",
        path: "/live-shares/:id/positions",
        summary: "Report the current position",
        params: idParamsSchema,
        body: livePositionSchema,
        response: emptySchema,
    },
    textLiveLink: {
        method: "post",
        path: "/live-shares/:id/texts",
        summary: "Text the link, once each, to those of the numbers that are saved contacts",
        params: idParamsSchema,
        body: z.object({ phones: phonesSchema }),
        response: z.object({ sentPhones: phonesSchema }),
    },
    getLivePage: {
        method: "get",
        path: "/live/:token",
        summary: "The page that an emergency contact opens",
        isPublic: true,
        params: z.object({ token: z.string().max(500) }),
        response: z.string(),
        responseType: "text/html",
    },
});
