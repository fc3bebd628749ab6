import { once } from "node:events";
import smpp from "smpp";
import { expect, onTestFinished, test } from "vitest";
import { createSmppSender } from "./smppSender";

const PHONE = "+447400123456";
const REFUSED_PHONE = "+447400000000";

/** Starts a real SMPP server on loopback. */
async function startMessageCenter(behavior: "respond" | "ignore" | "disconnect" = "respond") {
    const pdus = [];
    const server = smpp.createServer((session) => {
        session.on("error", () => session.destroy());
        session.on("pdu", (pdu) => {
            pdus.push(pdu);
            const isRefused = pdu.password ? pdu.password !== "p@ss" : `+${pdu.destination_addr}` === REFUSED_PHONE;
            if (behavior === "respond") session.send(pdu.response({ command_status: isRefused ? 11 : 0 }));
            if (behavior === "disconnect") session.destroy();
        });
    });
    await once(server.listen(0, "127.0.0.1"), "listening");
    onTestFinished(() => void server.close());
    return {
        url: `smpp://lapwing:p%40ss@127.0.0.1:${server.address().port}`,
        listPdus: (command: string) => pdus.filter((pdu) => pdu.command === command),
    };
}

test("concurrent messages share one bind, fail separately, and end with an unbind", async () => {
    const { url, listPdus } = await startMessageCenter();
    const sender = createSmppSender(`${url}?from=+4915123456789`);
    const results = await Promise.allSettled([PHONE, REFUSED_PHONE].map((to) => sender.sendSms({ to, text: "SOS" })));

    expect(results.map(({ status }) => status)).toEqual(["fulfilled", "rejected"]);
    expect(listPdus("bind_transmitter")).toMatchObject([{ system_id: "lapwing", interface_version: 0x34 }]);
    expect(listPdus("submit_sm")[0]).toMatchObject({
        source_addr: "4915123456789",
        source_addr_ton: 1,
        destination_addr: "447400123456",
        dest_addr_ton: 1,
        short_message: { message: "SOS" },
    });
    await expect.poll(() => listPdus("unbind"), { timeout: 10_000 }).toHaveLength(1);

    await sender.sendSms({ to: PHONE, text: "SOS" });
    expect(listPdus("bind_transmitter")).toHaveLength(2);
});

test.each([
    ["a".repeat(160), 1],
    ["a".repeat(161), 2],
    [`SOS from 山田 花子. ${"a".repeat(130)}`, 3],
])("text %# arrives whole", async (text, partCount) => {
    const { url, listPdus } = await startMessageCenter();
    await createSmppSender(url).sendSms({ to: PHONE, text });
    const parts = listPdus("submit_sm").map((pdu) => pdu.short_message);
    expect(parts).toHaveLength(partCount);
    expect(parts.map(({ message }) => message).join("")).toBe(text);
    if (partCount > 1) expect([...parts[1].udh[0].subarray(-2)]).toEqual([partCount, 2]);
});

test("a wrong password rejects and submits nothing", async () => {
    const { url, listPdus } = await startMessageCenter();
    const sender = createSmppSender(url.replace("p%40ss", "wrong"));
    await expect(sender.sendSms({ to: PHONE, text: "SOS" })).rejects.toThrow("command=bind_transmitter failed");
    expect(listPdus("submit_sm")).toEqual([]);
});

test.each([
    ["ignore", 50, "no response within timeoutMs=50"],
    ["disconnect", undefined, /connection closed|ECONNRESET/],
] as const)("a center with behavior=%s rejects", async (behavior, timeoutMs, expected) => {
    const { url } = await startMessageCenter(behavior);
    await expect(createSmppSender(url, timeoutMs).sendSms({ to: PHONE, text: "SOS" })).rejects.toThrow(expected);
});
