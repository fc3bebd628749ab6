import { SECOND_MS } from "@lapwing/core";
import { createTransport } from "nodemailer";
import type { Mailer } from "./mailer";

const SMTP_TIMEOUT_MS = 10 * SECOND_MS;

export function createSmtpMailer(url: string, from: string): Mailer {
    const transport = createTransport({
        url,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
    });
    return {
        async sendMail({ to, subject, text }) {
            // An address object is never parsed as a list of recipients.
            await transport.sendMail({ from, to: { name: "", address: to }, subject, text });
        },
    };
}
