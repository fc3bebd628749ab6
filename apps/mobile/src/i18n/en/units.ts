export const units = {
    km: { distance: "km", length: "m", speed: "km/h", pace: "/km" },
    mi: { distance: "mi", length: "ft", speed: "mph", pace: "/mi" },
    cadence: "spm",
};
