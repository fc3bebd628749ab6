import { CAP, GLOVES, JACKET, JERSEY, SHORTS, SOCKS, TEE } from "./clothingDrawings";
import { BOTTLE, HEADLAMP, HELMET, SHOE, VEST } from "./equipmentDrawings";

type DemoProduct = {
    name: string;
    category: string;
    description: string;
    priceEur: number;
    stockBySize: Record<string, number>;
    drawing: string[];
    backgroundHue: number;
};

export const DEMO_PRODUCTS: DemoProduct[] = [
    {
        name: "Ridge Trail Shoe",
        category: "Running",
        description:
            "A cushioned shoe for the days when the route leaves the road. Its 4 mm lugs hold on mud and gravel, and a rock plate takes the sting out of roots.\n\n6 mm drop. 268 g in size 42. European sizes.",
        priceEur: 139,
        stockBySize: { 38: 6, 39: 9, 40: 12, 41: 3, 42: 14, 43: 11, 44: 0, 45: 7 },
        drawing: SHOE,
        backgroundHue: 200,
    },
    {
        name: "Squall Rain Jacket",
        category: "Running",
        description:
            "Waterproof, taped at every seam, and small enough to pack into its own pocket. The hood turns with your head, and reflective bands show you from the side.\n\n165 g in size M. Regular fit.",
        priceEur: 119,
        stockBySize: { XS: 0, S: 8, M: 14, L: 3, XL: 6 },
        drawing: JACKET,
        backgroundHue: 42,
    },
    {
        name: "Col Cycling Jersey",
        category: "Cycling",
        description:
            "A close-fitting summer jersey with a full zip for long climbs. Three rear pockets carry food and a jacket, and a zipped fourth keeps your keys.\n\nRace fit: go up a size for a looser one.",
        priceEur: 79,
        stockBySize: { S: 9, M: 12, L: 10, XL: 4 },
        drawing: JERSEY,
        backgroundHue: 335,
    },
    {
        name: "Tempo T-Shirt",
        category: "Running",
        description:
            "The everyday running tee. Its open knit dries before you have finished stretching, and flat seams stay clear of pack straps.\n\nRecycled polyester. Regular fit. Wash at 30 °C.",
        priceEur: 35,
        stockBySize: { XS: 12, S: 20, M: 25, L: 18, XL: 9 },
        drawing: TEE,
        backgroundHue: 165,
    },
    {
        name: "Crest Road Helmet",
        category: "Cycling",
        description:
            "Sixteen vents keep air moving even on a slow climb. The rear dial adjusts with one hand, and the pads come out for washing.\n\nS fits 51–55 cm, M 55–59 cm and L 59–63 cm. 240 g.",
        priceEur: 99,
        stockBySize: { S: 7, M: 11, L: 2 },
        drawing: HELMET,
        backgroundHue: 222,
    },
    {
        name: "Long Way Hydration Vest",
        category: "Running",
        description:
            "Five litres that don't bounce. Two 500 ml soft flasks are included, and your phone and food stay within reach while you run.\n\n190 g without the flasks.",
        priceEur: 89,
        stockBySize: { S: 6, M: 9, L: 8 },
        drawing: VEST,
        backgroundHue: 18,
    },
    {
        name: "Stride Shorts",
        category: "Running",
        description:
            "Light, stretchy shorts with a soft liner and a waistband pocket that holds a phone still.\n\n13 cm inside leg. Wash at 30 °C.",
        priceEur: 42,
        stockBySize: { XS: 7, S: 15, M: 16, L: 12, XL: 8 },
        drawing: SHORTS,
        backgroundHue: 258,
    },
    {
        name: "Dusk 400 Headlamp",
        category: "Accessories",
        description:
            "A wide 400-lumen light for dark lanes and early starts, with a red mode for the group.\n\nRuns for 4 hours on full and 30 on low. Charges by USB-C. Rainproof. 68 g.",
        priceEur: 49,
        stockBySize: { "": 4 },
        drawing: HEADLAMP,
        backgroundHue: 50,
    },
    {
        name: "Summit Bottle 650 ml",
        category: "Cycling",
        description:
            "An easy-squeeze water bottle that fits any bike cage. The valve seals itself between sips and comes apart for cleaning.\n\nDishwasher safe.",
        priceEur: 14,
        stockBySize: { "": 60 },
        drawing: BOTTLE,
        backgroundHue: 140,
    },
    {
        name: "Merino Crew Socks",
        category: "Accessories",
        description:
            "Warm when wet and cool when it's hot, with a padded heel and no seam at the toe.\n\nOne pair. 60% merino wool. European sizes.",
        priceEur: 18,
        stockBySize: { "35–38": 24, "39–42": 30, "43–46": 21 },
        drawing: SOCKS,
        backgroundHue: 355,
    },
    {
        name: "Daybreak Cap",
        category: "Accessories",
        description:
            "A 45 g cap with a soft peak that folds into a pocket. Side vents let the heat out, and the band keeps sweat from your eyes.\n\nAdjusts from 54 to 61 cm.",
        priceEur: 28,
        stockBySize: { "": 22 },
        drawing: CAP,
        backgroundHue: 30,
    },
    {
        name: "Frost Gloves",
        category: "Accessories",
        description:
            "Windproof on the back and fleece inside, for runs and rides down to freezing. Thumb and forefinger work a touchscreen.",
        priceEur: 32,
        stockBySize: { S: 0, M: 0, L: 0 },
        drawing: GLOVES,
        backgroundHue: 188,
    },
];
