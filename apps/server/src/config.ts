import { z } from "zod";

const requiredSchema = z.string({ error: "is required" });

const environmentSchema = z
    .object({
        DATABASE_URL: requiredSchema.regex(/^postgres(ql)?:\/\//, "must be a postgres:// URL"),
        JWT_SECRET: requiredSchema.min(32, "must have at least 32 characters"),
        SMTP_URL: requiredSchema.pipe(z.url({ protocol: /^smtps?$/, error: "must be an smtp:// or smtps:// URL" })),
        PUBLIC_BASE_URL: requiredSchema
            .pipe(z.url({ protocol: /^https?$/, error: "must be an http:// or https:// URL" }))
            .transform((url) => url.replace(/\/+$/, "")),
        MAIL_FROM: z.string().optional(),
        HOST: z.string().default("127.0.0.1"),
        PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
        TRUSTED_PROXIES: z.string().default("loopback"),
        MEDIA_DIRECTORY: z.string().default("media"),
        LOG_LEVEL: z.enum(["debug", "info", "warn", "error"]).default("info"),
        SMPP_URL: z.url({ protocol: /^s?smpp$/, error: "must be an smpp:// or ssmpp:// URL" }).optional(),
        STRIPE_SECRET_KEY: z.string().optional(),
        STRIPE_PUBLISHABLE_KEY: z.string().startsWith("pk_", "must start with pk_").optional(),
        STRIPE_WEBHOOK_SECRET: z.string().optional(),
    })
    .superRefine((environment, context) => {
        const stripeNames = ["STRIPE_SECRET_KEY", "STRIPE_PUBLISHABLE_KEY", "STRIPE_WEBHOOK_SECRET"] as const;
        const missingNames = stripeNames.filter((name) => !environment[name]);
        if (missingNames.length === stripeNames.length) return;
        for (const name of missingNames) {
            context.addIssue({ code: "custom", path: [name], message: "is required when another Stripe key is set" });
        }
    });

export type ServerConfig = z.infer<typeof environmentSchema>;

/** @throws an error that names every missing or invalid variable. An empty variable counts as unset. */
export function parseConfig(environment: NodeJS.ProcessEnv): ServerConfig {
    const variables = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
    const result = environmentSchema.safeParse(Object.fromEntries(variables));
    if (result.success) return result.data;
    const problems = result.error.issues.map((issue) => `${issue.path.join(".")} ${issue.message}`);
    throw new Error(`Invalid environment: ${problems.join("; ")}`);
}
