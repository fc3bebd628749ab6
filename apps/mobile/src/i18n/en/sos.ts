export const sos = {
    title: "SOS",
};
