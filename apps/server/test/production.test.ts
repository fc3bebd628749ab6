import { readFileSync } from "node:fs";
import { HOUR_MS } from "@lapwing/core";
import { createTemporaryDatabase } from "@lapwing/dev/server/databases";
import { FakeMailer } from "@lapwing/dev/server/fakes/inboxes";
import { listenOnPort } from "@lapwing/dev/server/listen";
import { SERVER_BUNDLE_PATH, startProductionServer } from "@lapwing/dev/server/productionServer";
import { signInAthlete, uploadActivity } from "@lapwing/dev/server/testClient";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";
import { expect, onTestFinished, test } from "vitest";

async function startSmtpServer(inbox: FakeMailer) {
    const smtpServer = new SMTPServer({
        authOptional: true,
        disableReverseLookup: true,
        disabledCommands: ["STARTTLS"],
        async onData(stream, { envelope }, acceptMessage) {
            const { subject, text } = await simpleParser(stream);
            await inbox.sendMail({ to: envelope.rcptTo[0].address, subject, text });
            acceptMessage();
        },
    });
    onTestFinished(() => smtpServer.close());
    return (await listenOnPort(smtpServer.server)).replace("http", "smtp");
}

test("the built server refuses to start without its secrets, and names them", async () => {
    await expect(startProductionServer({})).rejects.toThrow(
        /exitCode=1.*DATABASE_URL.*JWT_SECRET.*SMTP_URL.*PUBLIC_BASE_URL/,
    );
});

test("the built server migrates an empty database, signs in by SMTP, takes an upload and shuts down", async () => {
    const database = await createTemporaryDatabase({ isEmpty: true });
    onTestFinished(database.drop);
    const mailer = new FakeMailer();
    const server = await startProductionServer({
        DATABASE_URL: database.url,
        JWT_SECRET: "a-secret-of-at-least-thirty-two-characters",
        SMTP_URL: await startSmtpServer(mailer),
        PUBLIC_BASE_URL: "https://api.example.com",
    });
    onTestFinished(async () => void (await server.stop("SIGKILL")));

    const ana = await signInAthlete({ apiUrl: server.apiUrl, mailer }, "Ana");
    expect(await ana.call("getHealth", {})).toEqual({ status: "ok" });
    expect((await uploadActivity(ana, { startTimeMs: Date.now() - HOUR_MS })).stats.distanceM).toBeCloseTo(1300, -2);
    expect(await server.stop("SIGTERM")).toBe(0);
});

test("the bundle holds only the server and core", () => {
    const { sources } = JSON.parse(readFileSync(`${SERVER_BUNDLE_PATH}.map`, "utf8"));
    expect(sources).toContain("../src/main.ts");
    expect(sources.filter((source: string) => /\/dev\/|\.test\./.test(source))).toEqual([]);
});
