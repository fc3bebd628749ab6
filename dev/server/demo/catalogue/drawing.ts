import { BRAND_MARK_PATH } from "../../../../apps/mobile/src/theme/brandMark";

// Drawings are SVG fragments on a canvas of 400 by 400.

/** A filled shape, lit from the left by the picture's `shade` gradient. */
export function drawShape(path: string, color: string): string {
    return `<path d="${path}" fill="${color}"/><path d="${path}" fill="url(#shade)"/>`;
}

export function drawPatch(path: string, color: string): string {
    return `<path d="${path}" fill="${color}"/>`;
}

export function drawLine(path: string, color: string, width = 2): string {
    return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function drawSeam(path: string, color = "#ffffff70"): string {
    return `<g stroke-dasharray="3 3.5">${drawLine(path, color, 1.1)}</g>`;
}

export function drawDisc(x: number, y: number, radius: number, color: string): string {
    return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${color}"/>`;
}

export function drawBox(x: number, y: number, width: number, height: number, radius: number, color: string): string {
    const geometry = `x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}"`;
    return `<rect ${geometry} fill="${color}"/><rect ${geometry} fill="url(#shade)"/>`;
}

/** Lapwing's mark, centered on a point. */
export function drawMark(x: number, y: number, size: number, color = "#fff"): string {
    return `<path d="${BRAND_MARK_PATH}" fill="${color}" fill-rule="evenodd" transform="translate(${x - size / 2} ${y - size / 2}) scale(${size / 100})"/>`;
}

export function transformParts(transform: string, ...parts: string[]): string {
    return `<g transform="${transform}">${parts.join("")}</g>`;
}

/** Draws `parts` and their reflection in the canvas's vertical axis. */
export function mirrorParts(...parts: string[]): string {
    return parts.join("") + transformParts("matrix(-1 0 0 1 400 0)", ...parts);
}
