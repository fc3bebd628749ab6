export const settings = {
    title: "Settings",
    profile: {
        title: "Profile",
        addPhoto: "Add photo",
        changePhoto: "Change photo",
        removePhoto: "Remove photo",
        removePhotoTitle: "Remove your photo?",
        removePhotoMessage: "Other athletes will see your initials instead.",
        name: "Display name",
    },
    preferences: {
        title: "Preferences",
        units: "Units",
        unitNames: { km: "Kilometres", mi: "Miles" },
        appearance: "Appearance",
        appearanceNames: { system: "System", light: "Light", dark: "Dark" },
        currency: "Currency",
        currencySearch: "Search currencies",
        noCurrencyTitle: "No currency found",
        noCurrencyMessage: "Try its three letters, such as EUR, or the name of a country.",
    },
    recording: {
        title: "Recording",
        autoPause: "Auto-pause",
        autoPauseHint: "Leaves stops out of your moving time and pace. Applies from your next activity.",
        batteryAdvice:
            "GPS in the background drains your battery. Charge up before a long outing, and turn off battery saver for Lapwing, as it can interrupt a recording.",
        openPhoneSettings: "Open phone settings",
    },
    privacyAndData: "Privacy and data",
    blocked: {
        title: "Blocked athletes",
        emptyTitle: "Nobody is blocked",
        emptyMessage: "To block someone, open the options on one of their posts or comments.",
        unblock: "Unblock",
        unblockNamed: "Unblock {{name}}",
    },
    credits: {
        title: "Data credits",
        maps: {
            title: "Roads, paths and borders",
            text: "Challenge routes and country borders use data ©\u00a0OpenStreetMap contributors, under the Open Database Licence. See openstreetmap.org/copyright.",
        },
        emergencyNumbers: {
            title: "Emergency numbers",
            text: "Compiled from Google's libphonenumber, travel advice by the UK Foreign, Commonwealth & Development Office and Australia's Smartraveller, Wikipedia's list of emergency telephone numbers, and the International Telecommunication Union (E.129).",
        },
        typeface: {
            title: "Typeface",
            text: "Inter, by the Inter Project Authors, under the SIL Open Font License 1.1.",
        },
        icons: { title: "Icons", text: "Material Design Icons, by Pictogrammers, under the Apache License 2.0." },
    },
    account: "Account",
    signOut: "Sign out",
    signOutTitle: "Sign out?",
    signOutMessage:
        "Your activities stay on this phone for when you sign in again. A recording in progress keeps going, but your alarms won't ring until you sign in.",
    deletion: {
        title: "Delete account",
        warning: "This deletes the account of {{email}} for good. You can't undo it.",
        activities: {
            title: "Activities and progress",
            text: "Every run, ride, badge and leaderboard place is erased.",
        },
        community: { title: "Posts and friends", text: "Your profile, posts and comments disappear at once." },
        orders: { title: "Orders", text: "An order that you have paid for is refunded unless it has shipped." },
        phone: {
            title: "This phone",
            text: "Recording and live location stop. Your emergency contacts and alarms are removed.",
        },
        action: "Delete my account",
        confirmTitle: "Delete your account?",
        confirmMessage: "Everything you have recorded and shared will be gone for good.",
        confirm: "Delete for good",
        done: "Your account is deleted",
    },
};
