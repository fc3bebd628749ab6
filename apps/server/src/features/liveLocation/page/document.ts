import { createHash } from "node:crypto";
import { SECOND_MS } from "@lapwing/core";
import { PAGE_STYLE } from "./style";

const REFRESH_INTERVAL_MS = 5 * SECOND_MS;
const REFRESH_TIMEOUT_MS = 10 * SECOND_MS;
const NO_SCRIPT_REFRESH_INTERVAL_S = 30;

/** It replaces only the sections that changed, so that the reader keeps their focus and text selection. */
const PAGE_SCRIPT = `
async function refreshPage() {
    const main = document.querySelector("main");
    if (!main.hasAttribute("data-live")) return;
    const failureNotice = document.getElementById("refresh-failure");
    try {
        const response = await fetch(location.href, { signal: AbortSignal.timeout?.(${REFRESH_TIMEOUT_MS}) });
        const page = new DOMParser().parseFromString(await response.text(), "text/html");
        const nextMain = page.getElementById(main.id);
        if (nextMain.children.length !== main.children.length) main.replaceWith(nextMain);
        else [...nextMain.children].forEach((section, index) => {
            if (!section.isEqualNode(main.children[index])) main.children[index].replaceWith(section);
        });
        failureNotice.hidden = true;
    } catch {
        failureNotice.hidden = false;
    }
}
setInterval(refreshPage, ${REFRESH_INTERVAL_MS});
document.addEventListener("visibilitychange", () => document.hidden || refreshPage());
`;

function buildHashSource(content: string): string {
    return `'sha256-${createHash("sha256").update(content).digest("base64")}'`;
}

export const PAGE_HEADERS = {
    "Content-Security-Policy": [
        "default-src 'none'",
        `script-src ${buildHashSource(PAGE_SCRIPT)}`,
        `style-src ${buildHashSource(PAGE_STYLE)}`,
        "connect-src 'self'",
        "img-src data:",
        "base-uri 'none'",
        "form-action 'none'",
        "frame-ancestors 'none'",
    ].join("; "),
    "Referrer-Policy": "no-referrer",
    "X-Robots-Tag": "noindex, nofollow",
};

/** The title names nobody, because link previews and browser history outlive the link. */
export function renderDocument(sectionsHtml: string[], { isLive }: { isLive: boolean }): string {
    return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="format-detection" content="telephone=no">
<title>Live location · Lapwing</title>
<link rel="icon" href="data:,">
${isLive ? `<noscript><meta http-equiv="refresh" content="${NO_SCRIPT_REFRESH_INTERVAL_S}"></noscript>` : ""}
<style>${PAGE_STYLE}</style>
</head>
<body>
<header><b>Lapwing</b><span class="badge">SOS</span></header>
<p id="refresh-failure" class="warning" role="alert" hidden>
<b>This page can't refresh</b>What you see may be out of date. Check your connection.
</p>
<main id="live-location"${isLive ? " data-live" : ""}>${sectionsHtml.join("\n")}</main>
<footer>Lapwing does not contact emergency services.</footer>
<script>${PAGE_SCRIPT}</script>
</body>
</html>`;
}
