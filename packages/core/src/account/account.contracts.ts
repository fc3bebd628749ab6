import { z } from "zod";
import { defineContracts } from "../api/contract";
import { emptySchema } from "../api/schemas";
import { photoKeySchema } from "../community/media.contracts";
import { profileSchema } from "./profile.contracts";

export const accountContracts = defineContracts({
    setAvatar: {
        method: "put",
        path: "/me/avatar",
        summary: "Use an uploaded photo as the own avatar, or remove the avatar",
        body: z.object({ photoKey: photoKeySchema.nullable() }),
        response: profileSchema,
    },
    deleteAccount: {
        method: "delete",
        path: "/me",
        summary: "Close the own account at once. A job then removes its records and photos",
        response: emptySchema,
    },
});
