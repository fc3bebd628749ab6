import { getCurrencyExponent } from "@lapwing/core";
import { insertProduct, openShop, type Prices } from "../testShop";
import { DEMO_PRODUCTS } from "./catalogue/demoProducts";
import { renderProductPictures } from "./catalogue/renderProductPictures";
import type { DemoWorld } from "./demoWorld";

const UNITS_PER_EURO = { EUR: 1, USD: 1.1, GBP: 0.86, CHF: 0.95, CAD: 1.5, AUD: 1.65, JPY: 160, INR: 90 };
const ADVERTISED_PRODUCT_NAME = "Squall Rain Jacket";

const SHIPPING_ZONES = [
    { rateEur: 4, countryCodes: "DE" },
    { rateEur: 7, countryCodes: "AD AT BE CH CZ DK ES FI FR GB GR HU IE IS IT LU NL NO PL PT SE" },
    { rateEur: 12, countryCodes: "AE AU BR CA HK ID IN JP KE KR KW MX NZ QA SG US ZA" },
];

/** Rounds to whole units, as a shop would. */
function convertPrice(priceEur: number): Prices {
    return Object.fromEntries(
        Object.entries(UNITS_PER_EURO).map(([currency, rate]) => [
            currency,
            Math.round(priceEur * rate) * 10 ** getCurrencyExponent(currency),
        ]),
    );
}

export async function seedCatalogue({ backend }: Pick<DemoWorld, "backend">): Promise<void> {
    for (const { rateEur, countryCodes } of SHIPPING_ZONES) {
        await openShop(backend, convertPrice(rateEur), countryCodes.split(" "));
    }
    for (const { drawing, backgroundHue, priceEur, ...product } of DEMO_PRODUCTS) {
        const imageKeys: string[] = [];
        for (const [index, picture] of (await renderProductPictures(drawing, backgroundHue)).entries()) {
            const imageKey = `products/${product.name.toLowerCase().replaceAll(" ", "-")}-${index + 1}.jpg`;
            await backend.context.mediaDirectory.writeFile(imageKey, picture);
            imageKeys.push(imageKey);
        }
        await insertProduct(backend, { ...product, imageKeys, prices: convertPrice(priceEur) });
    }
    await backend.database
        .updateTable("products")
        .set({ isAdvertised: true })
        .where("name", "=", ADVERTISED_PRODUCT_NAME)
        .execute();
}
