/** A lapwing's crested head in a 100 × 100 box. Fill it with the even-odd rule, which leaves the eye open. */
export const BRAND_MARK_PATH =
    "M10 8C20 25 36 30 54 30C67 30 76 37 79 47L96 54L79 58C76 66 78 72 78 79C78 85 75 90 71 93L14 93C31 84 37 71 36 57C36 52 37 48 39 45C27 44 17 39 11 31C19 35 27 37 35 37C22 32 13 22 10 8Z" +
    "M59 48a4.5 4.5 0 1 0 9 0a4.5 4.5 0 1 0 -9 0Z";
