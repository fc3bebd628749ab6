import { once } from "node:events";
import { Server } from "node:http";
import { createMediaDirectory } from "./adapters/mediaDirectory";
import { createSmppSender } from "./adapters/smppSender";
import { createSmtpMailer } from "./adapters/smtpMailer";
import { createStripeProcessor } from "./adapters/stripeProcessor";
import { parseConfig } from "./config";
import { createServer } from "./createServer";
import { DEFAULT_RATE_LIMITS } from "./http/rateLimiter";
import { createLogger } from "./logger";

const logger = createLogger("info");

async function startServer(): Promise<void> {
    const config = parseConfig(process.env);
    logger.level = config.LOG_LEVEL;
    const {
        STRIPE_SECRET_KEY: secretKey,
        STRIPE_PUBLISHABLE_KEY: publishableKey,
        STRIPE_WEBHOOK_SECRET: webhookSecret,
    } = config;
    const mailFrom = config.MAIL_FROM ?? `Lapwing <no-reply@${new URL(config.PUBLIC_BASE_URL).hostname}>`;
    const httpServer = new Server();

    const server = await createServer({
        httpServer,
        databaseUrl: config.DATABASE_URL,
        jwtSecret: config.JWT_SECRET,
        publicBaseUrl: config.PUBLIC_BASE_URL,
        clock: Date,
        logger,
        mailer: createSmtpMailer(config.SMTP_URL, mailFrom),
        smsSender: config.SMPP_URL ? createSmppSender(config.SMPP_URL) : null,
        paymentProcessor:
            secretKey && publishableKey && webhookSecret
                ? createStripeProcessor({ secretKey, publishableKey, webhookSecret })
                : null,
        mediaDirectory: createMediaDirectory(config.MEDIA_DIRECTORY),
        rateLimits: DEFAULT_RATE_LIMITS,
        trustedProxies: config.TRUSTED_PROXIES,
        corsOrigins: [],
        mediaResourcePolicy: "same-origin",
    });
    await server.startJobs();
    await once(httpServer.listen(config.PORT, config.HOST), "listening");
    logger.info({ address: httpServer.address() }, "listening");

    const signal = await new Promise((resolve) => process.once("SIGTERM", resolve).once("SIGINT", resolve));
    logger.info({ signal }, "shutting down");
    await server.close();
}

startServer().catch((error: unknown) => {
    logger.fatal({ error }, "server failed");
    process.exit(1);
});
