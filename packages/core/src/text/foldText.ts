/** Folds letter case, accents, character width and repeated spaces, for comparison in a search. */
export function foldText(text: string): string {
    return text
        .normalize("NFKD")
        .toLowerCase()
        .replace(/[\u0300-\u036f]/g, "")
        .replace(/\s+/g, " ")
        .trim();
}
