export const duels = {
    title: "Duels",
};
