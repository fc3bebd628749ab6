import { BRAND_MARK_PATH } from "@lapwing/mobile/src/theme/brandMark";
import { LIGHT_COLORS } from "@lapwing/mobile/src/theme/tokens";
import sharp, { type Sharp } from "sharp";

const OUTPUT_DIRECTORY = "apps/mobile/assets/images";

/** `margin` is in the units of the mark's 100 × 100 box. */
function renderMark(margin: number): Sharp {
    const viewBox = [-margin, -margin, 100 + 2 * margin, 100 + 2 * margin].join(" ");
    const path = `<path d="${BRAND_MARK_PATH}" fill="${LIGHT_COLORS.onAccent}" fill-rule="evenodd"/>`;
    return sharp(
        Buffer.from(
            `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="${viewBox}">${path}</svg>`,
        ),
    );
}

await renderMark(20).flatten({ background: LIGHT_COLORS.primary }).toFile(`${OUTPUT_DIRECTORY}/icon.png`);
await renderMark(55).toFile(`${OUTPUT_DIRECTORY}/adaptive-icon.png`);
await renderMark(4).toFile(`${OUTPUT_DIRECTORY}/mark.png`);
