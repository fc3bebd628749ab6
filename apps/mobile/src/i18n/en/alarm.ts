export const alarm = {
    title: "Alarms",
};
