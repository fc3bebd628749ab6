import {
    drawBox,
    drawDisc,
    drawLine,
    drawMark,
    drawPatch,
    drawSeam,
    drawShape,
    mirrorParts,
    transformParts,
} from "./drawing";

export const TEE = [
    mirrorParts(
        drawShape("M140 88Q112 96 100 118L66 184Q84 202 114 204L140 160Z", "#f0532d"),
        drawSeam("M71 176Q88 193 118 196"),
    ),
    drawPatch("M166 76Q200 86 234 76L230 112H170Z", "#a92e14"),
    drawShape(
        "M166 76L134 90Q142 130 128 170Q136 250 124 328Q200 344 276 328Q264 250 272 170Q258 130 266 90L234 76Q228 104 200 104T166 76Z",
        "#fb6239",
    ),
    mirrorParts(drawPatch("M128 170Q136 250 124 328L142 331Q154 240 128 170Z", "#8f241030")),
    drawLine("M167 78Q172 105 200 105T233 78", "#c93d1c", 6),
    drawLine("M150 268L178 232L192 248L216 208L250 268", "#ffe3c9", 4),
    drawLine("M150 280H250M164 291H236", "#ffe3c9a0", 3),
    drawDisc(178, 205, 9, "#ffe3c9"),
    drawSeam("M127 319Q200 335 273 319"),
    drawMark(236, 142, 30),
];

export const JACKET = [
    mirrorParts(
        drawShape("M148 104Q112 112 100 150Q78 220 66 304L98 312Q114 240 138 184Z", "#0a8f69"),
        drawShape("M66 302L99 310L95 326L65 319Z", "#0c3b31"),
        drawLine("M78 250L109 259", "#e6fff5", 4),
    ),
    drawShape("M164 96L136 110Q142 150 130 188L124 328Q200 348 276 328L270 188Q258 150 264 110L236 96Z", "#0ea578"),
    drawPatch("M164 96L136 110Q142 145 133 176L200 200L267 176Q258 145 264 110L236 96Z", "#0b5c48"),
    drawLine("M135 177L200 200L265 177", "#e6fff5", 3),
    drawShape("M200 44Q156 46 154 92Q156 118 200 134Q244 118 246 92Q244 46 200 44Z", "#0ea578"),
    drawPatch("M200 62Q172 64 171 90Q176 110 200 122Q224 110 229 90Q228 64 200 62Z", "#08352b"),
    drawLine("M127 327Q200 346 273 327", "#0c3b31", 8),
    mirrorParts(drawLine("M160 248L150 296", "#0c3b31", 4), drawLine("M160 248L164 260", "#fb923c", 3)),
    drawLine("M200 124V337", "#fb923c", 3.5),
    drawBox(196, 136, 8, 17, 3, "#fff"),
    drawMark(236, 152, 26),
];

export const JERSEY = [
    mirrorParts(
        drawShape("M150 84Q116 92 104 120L80 186Q98 202 124 200L146 150Z", "#1e2f6b"),
        drawPatch("M86 170L80 186Q98 202 124 200L131 184Q104 185 86 170Z", "#f472b6"),
    ),
    drawPatch("M140 310Q200 378 260 310Z", "#101a40"),
    drawShape(
        "M174 76L142 88Q146 130 132 166Q146 240 138 314Q200 330 262 314Q254 240 268 166Q254 130 258 88L226 76Z",
        "#263b85",
    ),
    drawPatch("M133 170H267L264.5 188H135.5Z", "#f472b6"),
    drawPatch("M135.5 188H264.5L262.5 206H137.5Z", "#fff"),
    drawPatch("M137.5 206H262.5L261 224H139Z", "#38bdf8"),
    drawPatch("M174 62Q200 68 226 62V80L200 96L174 80Z", "#101a40"),
    mirrorParts(drawPatch("M174 62Q180 80 200 84V102Q178 96 171 78Z", "#f472b6")),
    drawLine("M141 313Q200 328 259 313", "#101a40", 7),
    drawLine("M200 86V322", "#c7d2fe", 2.5),
    drawBox(196.5, 102, 7, 15, 3, "#fff"),
    drawMark(232, 136, 27),
];

export const SHORTS = [
    drawShape("M112 128Q88 200 70 276Q120 308 186 298L200 240L214 298Q280 308 330 276Q312 200 288 128Z", "#33364a"),
    mirrorParts(
        drawPatch("M112 128Q88 200 70 276L88 285Q116 220 126 130Z", "#8b5cf6"),
        drawLine("M72 276Q120 307 185 297", "#c4b5fd", 4),
        drawSeam("M150 140Q144 176 117 190"),
    ),
    drawPatch("M116 102Q200 92 284 102L200 124Z", "#14151f"),
    drawShape("M116 102Q200 118 284 102L289 132Q200 150 111 132Z", "#232536"),
    drawSeam("M116 112Q200 128 284 112M114 123Q200 140 286 123", "#ffffff40"),
    drawLine("M200 142V240", "#1c1e2c"),
    mirrorParts(drawLine("M194 128Q182 150 188 178", "#c4b5fd", 3), drawDisc(194, 127, 3.5, "#fff")),
    drawMark(272, 260, 30),
];

function drawSock(color: string, trimColor: string): string {
    return [
        drawShape(
            "M180 70H252L250 210Q262 250 236 272L146 330Q116 344 102 320Q92 298 116 282L170 236Q184 222 183 196Z",
            color,
        ),
        drawPatch("M250 210Q262 250 236 272L222 281Q206 236 250 210Z", trimColor),
        drawPatch("M146 330Q116 344 102 320Q92 298 116 282L124 275Q152 290 156 324Z", trimColor),
        drawBox(178, 62, 76, 26, 5, trimColor),
        drawLine("M188 67V83M199 67V83M210 67V83M221 67V83M232 67V83M243 67V83", "#00000026"),
        drawLine("M184 103H249M184 116H249", trimColor, 5),
        drawSeam("M166 244Q188 262 196 294M156 252Q178 270 186 300M146 260Q168 278 176 306", trimColor),
        drawMark(217, 158, 32, trimColor),
    ].join("");
}

export const SOCKS = [
    transformParts("translate(-20 -6)", drawSock("#efe4d2", "#9f1239")),
    transformParts("translate(62 10)", drawSock("#fffaf0", "#be123c")),
];

export const CAP = [
    drawPatch("M130 232Q240 268 330 236L300 210Z", "#075985"),
    drawBox(216, 100, 24, 14, 6, "#075985"),
    drawShape("M124 218Q122 112 228 108Q334 112 334 236Q290 252 240 250Z", "#0ea5e9"),
    drawShape("M124 218Q122 112 228 108Q268 150 262 251Q190 246 124 218Z", "#f8fafc"),
    ...[0, 1, 2, 3].flatMap((row) =>
        [0, 1, 2].map((column) => drawDisc(276 + column * 13 + row * 4, 168 + row * 17, 2.4, "#075985")),
    ),
    drawSeam("M228 110Q304 134 322 236"),
    drawShape("M124 212Q200 210 263 248Q226 302 176 298Q120 262 52 272Q62 238 124 212Z", "#0284c7"),
    drawLine("M54 272Q120 262 176 298Q226 302 262 250", "#075985", 4),
    drawSeam("M76 258Q130 254 180 286Q216 286 244 250M96 246Q140 246 182 274Q208 272 226 244"),
    drawMark(190, 172, 54, "#0369a1"),
];

const GLOVE = [
    drawLine("M166 190L158 122M190 180L188 98M214 180L218 106M236 196L246 138M164 240L124 192", "#2b303b", 24),
    drawLine("M159 130L158 122M129 198L124 192", "#a3e635", 24),
    drawPatch("M153 180Q200 164 249 190Q252 240 236 280H166Q146 240 153 180Z", "#2b303b"),
    drawShape("M166 192Q202 180 238 198Q238 236 228 262H174Q162 232 166 192Z", "#414857"),
    drawLine("M188 130L189 156M217 134L215 158M243 156L240 172", "#cbd5e1", 3),
    drawBox(162, 272, 78, 42, 8, "#a3e635"),
    drawSeam("M166 282H236M166 304H236", "#36531490"),
    drawMark(202, 224, 38),
];

export const GLOVES = [mirrorParts(transformParts("translate(96 22) scale(.9) rotate(8 200 300)", ...GLOVE))];
