export const plans = {
    title: "Training plans",
};
